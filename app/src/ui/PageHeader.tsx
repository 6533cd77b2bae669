import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColumn, type ColumnWidth } from '@/theme/layout';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Badges or icon buttons, at the end of the title's line. */
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, actions }: HeaderProps) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text variant="title" level={1} className="flex-1">
          {title}
        </Text>
        {actions ? <View className="flex-row items-center gap-1">{actions}</View> : null}
      </View>
      {subtitle ? <Text tone="quiet">{subtitle}</Text> : null}
    </View>
  );
}

/** Stays above a stacked screen as it scrolls. A tab has nothing to go back to, and gets space. */
export function BackBar({ width, closes }: { width: ColumnWidth; closes?: boolean }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const column = useColumn(width);
  if (!route || navigation?.getState().type !== 'stack') return <View className="h-3" />;
  return (
    <View style={column}>
      <View className="-ml-3 pt-1">
        <IconButton
          icon={closes ? 'x' : 'arrow-left'}
          label={closes ? 'Cancel' : 'Back'}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}
