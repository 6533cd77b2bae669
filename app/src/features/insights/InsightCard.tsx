import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import type { Read } from '@/api/queries';
import { useAgo } from '@/format/ago';
import type { Accent } from '@/theme/colors';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Loaded, SkeletonLines } from '@/ui/states';
import { Text } from '@/ui/Text';
import { DEFINITIONS, type Term } from './definitions';

export function ExplainButton({ title, terms }: { title: string; terms: readonly Term[] }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="info" label={`Explain: ${title}`} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {terms.map((term) => (
            <View key={term}>
              <Text strong>{term}</Text>
              <Text tone="quiet">{DEFINITIONS[term]}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const Ago = ({ instant }: { instant: number }) => useAgo(instant);

/** Says how old a read is, whenever it cannot be brought up to date. */
export function Age({ read }: { read: Read<unknown> }) {
  const isOnline = useIsOnline();
  if (read.data === undefined || (isOnline && !read.error)) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={isOnline ? 'alert-triangle' : 'wifi-off'} size={14} tone="quiet" />
      <Text variant="detail" className="min-w-0 flex-1">
        Last updated <Ago instant={read.readAt()} />
      </Text>
      {isOnline && <CardLink label="Retry" onPress={read.refetch} />}
    </View>
  );
}

interface BandCardProps {
  title: string;
  /** The figures that its "Explain" button defines. */
  terms: readonly Term[];
  /** At the end of the title band. */
  actions?: ReactNode;
  accent?: Accent;
  testID: string;
  children: ReactNode;
}

/** A card that answers the question in its title band. */
export function BandCard({ title, terms, actions, accent, testID, children }: BandCardProps) {
  return (
    <Card accent={accent} face="bg-card" className="grow" testID={testID}>
      <View className="flex-row items-center border-b border-edge bg-well pl-4 pr-1">
        <Text variant="heading" level={2} className="min-w-0 flex-1 py-2">
          {title}
        </Text>
        {actions}
        <ExplainButton title={title} terms={terms} />
      </View>
      <View className="grow gap-3 p-4">{children}</View>
    </Card>
  );
}

interface Props<Data> extends Omit<BandCardProps, 'children'> {
  read: Read<Data>;
  /** Stay in place while the read that they change is loading. */
  controls?: ReactNode;
  /** Whether its skeleton has room for a chart. */
  hasChart?: boolean;
  children: (data: Data) => ReactNode;
}

export function InsightCard<Data>({ read, controls, hasChart, children, ...card }: Props<Data>) {
  const skeleton = (
    <>
      {hasChart && <View className="h-[168px] rounded-field bg-well" />}
      <SkeletonLines lines={hasChart ? 3 : 6} />
    </>
  );
  return (
    <BandCard {...card}>
      {controls}
      <Loaded read={read} skeleton={skeleton}>
        {children}
      </Loaded>
      <Age read={read} />
    </BandCard>
  );
}

/** An empty state that is small enough to sit among other cards. */
export function Nothing({ icon, title, hint }: { icon: IconName; title: string; hint: string }) {
  return (
    <View className="grow flex-row items-center gap-3 py-2">
      <Icon name={icon} size={24} tone="quiet" />
      <View className="flex-1">
        <Text strong>{title}</Text>
        <Text variant="detail">{hint}</Text>
      </View>
    </View>
  );
}

export function CardLink({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 shrink flex-row items-center gap-1 active:opacity-60"
      onPress={() => void onPress()}
    >
      <Text variant="detail" strong tone="link" className="min-w-0 shrink">
        {label}
      </Text>
      <Icon name="chevron-right" size={14} tone="link" />
    </Pressable>
  );
}

/** The links at the foot of a card. */
export function CardLinks({ children }: { children: ReactNode }) {
  return (
    <View className="-mb-4 mt-auto flex-row flex-wrap justify-between gap-x-4 border-t border-well">
      {children}
    </View>
  );
}

/** Headline figures side by side. */
export function Figures({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">{children}</View>;
}
