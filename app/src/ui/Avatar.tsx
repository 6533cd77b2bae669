import type { Actor } from '@pacemark/domain/contract/fields';
import { View } from 'react-native';
import { useColors, type Accent } from '@/theme/colors';
import { Picture } from './Picture';
import { Text } from './Text';

const ACCENTS: Accent[] = ['blue', 'green', 'yellow', 'violet', 'sand'];

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** Decoration only: the name is always beside it. */
export function Avatar({ person, size = 44 }: { person: Actor; size?: number }) {
  const accent = ACCENTS[person.id.charCodeAt(person.id.length - 1) % ACCENTS.length] ?? 'sand';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full border border-edge"
      style={{ width: size, height: size, backgroundColor: useColors()[accent] }}
    >
      <Text
        strong
        variant={size > 56 ? 'figure' : 'detail'}
        tone="onAccent"
        allowFontScaling={false}
      >
        {initialsOf(person.displayName)}
      </Text>
      {person.avatarUrl && <Picture url={person.avatarUrl} />}
    </View>
  );
}
