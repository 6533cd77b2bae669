import type { ReactNode } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Read } from '@/api/queries';
import { useColumn, type ColumnWidth } from '@/theme/layout';
import { BackBar, PageHeader, type HeaderProps } from './PageHeader';
import { usePullToRefresh } from './pull-to-refresh';
import { Unloaded } from './states';

/** Room under a focused field for its error and the button below it. */
const KEYBOARD_CLEARANCE = 96;

interface Props extends HeaderProps {
  width?: ColumnWidth;
  /** Its sections, which are set 24 apart. */
  children: ReactNode;
}

/** A screen that scrolls as a whole. */
export function Page({ width = 'list', children, ...header }: Props) {
  const refresh = usePullToRefresh();
  return (
    <View className="flex-1 bg-paper">
      <BackBar width={width} />
      <KeyboardAwareScrollView
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={Platform.OS === 'web' ? undefined : <RefreshControl {...refresh} />}
      >
        <View className="gap-4 pb-8 pt-2" style={useColumn(width)}>
          <PageHeader {...header} />
          <View className="gap-6">{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

/** The whole screen, for as long as the record that it is about has not been read. */
export function UnloadedPage({ read, ...page }: Omit<Props, 'children'> & { read: Read<unknown> }) {
  return (
    <Page {...page}>
      <Unloaded read={read} />
    </Page>
  );
}
