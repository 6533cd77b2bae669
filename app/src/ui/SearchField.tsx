import { limits } from '@pacemark/domain/limits';
import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '@/theme/colors';
import { boxClasses, INPUT_TEXT } from './Field';
import { Icon } from './Icon';

const PAUSE_MS = 200;

/** Calls `onSearch`, which must be stable, whenever typing pauses. */
export function SearchField({ label, onSearch }: { label: string; onSearch: (q: string) => void }) {
  const [text, setText] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => onSearch(text.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text, onSearch]);
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().quiet}
        value={text}
        onChangeText={setText}
        maxLength={limits.name}
        autoCorrect={false}
        enterKeyHint="search"
        className={`${boxClasses()} ${INPUT_TEXT} pl-10`}
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" size={18} tone="quiet" />
      </View>
    </View>
  );
}
