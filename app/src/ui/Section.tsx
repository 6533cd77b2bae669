import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted } from '@/format/labels';
import { formatNumber } from '@/format/numbers';
import { Text } from './Text';

export function SectionLabel({ title, count }: { title: string; count?: number }) {
  return (
    <Text variant="label" level={2}>
      {dotted(title, count !== undefined && formatNumber(count))}
    </Text>
  );
}

export function Section({
  children,
  ...label
}: {
  title: string;
  count?: number;
  children: ReactNode;
}) {
  return (
    <View className="gap-3">
      <SectionLabel {...label} />
      {children}
    </View>
  );
}
