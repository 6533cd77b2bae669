import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

interface Props {
  name: string;
  summary: string;
  children?: ReactNode;
  /** Each is left out for those who may not do it. */
  onEdit: (() => void) | false;
  onStart: (() => void) | false;
}

/** An indicator or a template, as the library lists it. */
export function EntryCard({ name, summary, children, onEdit, onStart }: Props) {
  return (
    <Card accent="well" testID="library-entry">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{name}</Text>
          <Text variant="detail">{summary}</Text>
        </View>
        {onEdit && (
          <View className="-mr-2 -mt-2">
            <IconButton icon="edit-2" label={`Edit ${name}`} onPress={onEdit} />
          </View>
        )}
      </View>
      {children}
      {onStart && (
        <Button
          flat
          icon="target"
          label="Start a plan"
          spoken={`Start a plan with ${name}`}
          className="self-start"
          onPress={onStart}
        />
      )}
    </Card>
  );
}
