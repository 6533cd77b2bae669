import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface RowProps {
  title: ReactNode;
  detail?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes it a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

const LAYOUT = 'min-h-11 flex-row items-center gap-3';

/** A picture, a line with its detail below, and perhaps something at the end. */
export function Row({ title, detail, leading, trailing, onPress, checked, disabled }: RowProps) {
  const isCheckbox = checked !== undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text strong={typeof title === 'string'}>{title}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing}
      {isCheckbox && (
        <Icon
          name={checked ? 'check-square' : 'square'}
          size={22}
          tone={disabled ? 'quiet' : 'ink'}
        />
      )}
      {onPress && !isCheckbox && <Icon name="chevron-right" tone="quiet" />}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      className={`${LAYOUT} active:opacity-60`}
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
