import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Tick } from './Tick';

interface RowProps {
  title: ReactNode;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes it a checkbox, or with `radio` one of a set. */
  checked?: boolean;
  radio?: boolean;
}

/** A picture, a line with its detail below, and perhaps something at the end. */
export function Row({ title, detail, leading, trailing, onPress, checked, radio }: RowProps) {
  const isChoice = checked !== undefined;
  // A sentence runs over several lines, and needs the whole width.
  const isSentence = typeof title !== 'string';
  const layout = `min-h-11 flex-row gap-3 ${isSentence ? 'items-start' : 'items-center'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text strong={!isSentence}>{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing ? <View>{trailing}</View> : null}
      {isChoice && <Tick checked={checked} round={radio} />}
      {onPress && !isChoice && (
        <View className={isSentence ? '-mx-1.5' : ''}>
          <Icon name="chevron-right" tone="quiet" />
        </View>
      )}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Pressable
      role={radio ? 'radio' : isChoice ? 'checkbox' : 'button'}
      aria-checked={checked}
      className={`${layout} active:opacity-60`}
      onPress={onPress}
    >
      {content}
    </Pressable>
  );
}

/** Rows, or anything else, in one card with a rule between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card accent="well" face="bg-card px-4">
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as { key?: string }).key ?? index}
          className={`py-2.5 ${index > 0 ? 'border-t border-well' : ''}`}
        >
          {child}
        </View>
      ))}
    </Card>
  );
}
