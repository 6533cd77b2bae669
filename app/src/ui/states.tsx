import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedRead, Read } from '@/api/queries';
import { retryFailedReads } from '@/api/query-client';
import type { Accent } from '@/theme/colors';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  accent?: Accent;
  /** The action that fills it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, accent = 'sand', children }: EmptyProps) {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <IconTile name={icon} accent={accent} />
      <Text variant="heading" className="pt-1 text-center">
        {title}
      </Text>
      {hint ? (
        <Text tone="quiet" className="max-w-[360px] text-center">
          {hint}
        </Text>
      ) : null}
      {children ? <View className="pt-2">{children}</View> : null}
    </View>
  );
}

/** Grey lines where text will be. */
export function SkeletonLines({ lines = 3 }: { lines?: number }) {
  const widths = ['w-3/5', 'w-2/5', 'w-full'];
  return Array.from({ length: lines }, (_, line) => (
    <View
      key={line}
      className={`my-0.5 h-4 rounded-badge bg-well ${widths[line % widths.length]}`}
    />
  ));
}

export function SkeletonCards({ count = 3, lines }: { count?: number; lines?: number }) {
  return Array.from({ length: count }, (_, card) => (
    <Card key={card} accent="well">
      <SkeletonLines lines={lines} />
    </Card>
  ));
}

/** Stands in for a read that has no data: its skeleton, or what went wrong. */
export function Unloaded({ read, skeleton }: { read: Read<unknown>; skeleton?: ReactNode }) {
  const { error, isWaitingForNetwork } = read;
  if (isWaitingForNetwork) {
    const hint = 'This has not been saved on this device. It loads when you reconnect.';
    return <EmptyState icon="wifi-off" title="Not available offline" hint={hint} />;
  }
  if (error?.status === 404) {
    const hint = 'It may have been deleted, or the link may be wrong.';
    return <EmptyState icon="search" title={error.message} hint={hint} />;
  }
  if (error && !error.isPassing) return <EmptyState icon="lock" title={error.message} />;
  if (error) {
    return (
      <EmptyState
        icon="alert-triangle"
        accent="red"
        title="This could not be loaded"
        hint={error.message}
      >
        <Button flat label="Retry" icon="refresh-cw" onPress={retryFailedReads} />
      </EmptyState>
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {skeleton ?? <SkeletonCards />}
    </View>
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a read's data. A failed refresh never blanks what was read before. */
export function Loaded<Data>({ read, skeleton, children }: LoadedProps<Data>) {
  return read.data === undefined ? (
    <Unloaded read={read} skeleton={skeleton} />
  ) : (
    children(read.data)
  );
}

/** For a paged list that sits inside a page, and so cannot load by scrolling. */
export function ShowMore({ read }: { read: PagedRead<unknown> }) {
  if (!read.hasMore) return null;
  return <Button flat label="Show more" busy={read.isLoadingMore} onPress={read.loadMore} />;
}
