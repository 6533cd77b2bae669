import { ActivityIndicator, Pressable } from 'react-native';
import { useColors, type Accent, type Tone } from '@/theme/colors';
import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** The one main action of its screen or card: solid ink. */
  primary?: boolean;
  /** For use inside a card: no slab, and 44 high. */
  flat?: boolean;
  accent?: Accent;
  icon?: IconName;
  /** Shows a spinner, and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. It starts with the label. */
  spoken?: string;
  className?: string;
}

const CENTRED = 'flex-row items-center justify-center gap-2 px-4 py-2';

export function Button(props: ButtonProps) {
  const { label, primary, flat, accent, icon, busy, disabled, spoken, className = '' } = props;
  const colors = useColors();
  const isSolid = primary && !disabled;
  const tone = disabled ? 'quiet' : isSolid ? 'paper' : 'ink';
  const fill = disabled ? 'bg-well' : isSolid ? 'bg-ink' : 'bg-card';
  const content = (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text strong tone={tone} className="shrink text-center">
        {label}
      </Text>
    </>
  );
  const control = {
    'aria-label': spoken ?? label,
    'aria-busy': busy,
    disabled,
    onPress: () => void (busy || props.onPress()),
  };
  return flat ? (
    <Pressable
      role="button"
      className={`min-h-11 rounded-field border border-edge active:opacity-60 ${CENTRED} ${fill} ${className}`}
      {...control}
    >
      {content}
    </Pressable>
  ) : (
    <PressableCard
      accent={accent ?? (isSolid ? 'green' : 'well')}
      face={`min-h-[52px] ${CENTRED} ${fill}`}
      className={className}
      {...control}
    >
      {content}
    </PressableCard>
  );
}

interface SmallButtonProps {
  label: string;
  onPress: () => unknown;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, onPress }: SmallButtonProps & { icon: IconName }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-field active:bg-well"
      onPress={() => void onPress()}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

/** A minor action, as words alone. */
export function TextButton({ label, tone = 'link', onPress }: SmallButtonProps) {
  return (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 justify-center self-start active:opacity-60"
      onPress={() => void onPress()}
    >
      <Text strong tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
