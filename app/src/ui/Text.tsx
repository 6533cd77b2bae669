import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/theme/colors';

const SIZES = {
  title: 'text-title',
  figure: 'text-figure',
  heading: 'text-heading',
  body: 'text-body',
  detail: 'text-detail',
  small: 'text-label',
  label: 'text-label uppercase tracking-wider',
};
export type TextVariant = keyof typeof SIZES;

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  link: 'text-link',
  alarm: 'text-alarm',
  paper: 'text-paper',
  onAccent: 'text-onAccent',
};

const STRONG: TextVariant[] = ['title', 'figure', 'heading', 'label'];
const QUIET: TextVariant[] = ['detail', 'small', 'label'];
const tabular = { fontVariant: ['tabular-nums' as const] };

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  strong?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone,
  strong,
  level,
  className = '',
  style,
  ...rest
}: Props) {
  const font = (strong ?? STRONG.includes(variant)) ? 'font-strong' : 'font-regular';
  const color = TONES[tone ?? (QUIET.includes(variant) ? 'quiet' : 'ink')];
  return (
    <NativeText
      className={`min-w-0 ${SIZES[variant]} ${font} ${color} ${className}`}
      // Even-width digits keep figures still as they change; in a title they look mechanical.
      style={[variant !== 'title' && variant !== 'heading' && tabular, style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}

/** Bold words inside a `Text`. */
export function Strong({ children }: { children: ReactNode }) {
  return <NativeText className="font-strong">{children}</NativeText>;
}
