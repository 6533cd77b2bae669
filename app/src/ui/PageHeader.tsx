import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColumn, type ColumnWidth } from '@/theme/layout';
import { IconButton } from './Button';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A picture above the title. */
  emblem?: ReactNode;
  /** Badges or icon buttons, at the end of the title's line. */
  actions?: ReactNode;
}

/** Beyond this many characters, a title at full size would fill a phone. */
const LONG_TITLE = 40;

export function PageHeader({ title, subtitle, emblem, actions }: HeaderProps) {
  return (
    <View>
      {emblem ? <View className="pb-2 pt-6">{emblem}</View> : null}
      <View className="min-h-11 flex-row items-center gap-2">
        <Text
          variant={title.length > LONG_TITLE ? 'figure' : 'title'}
          level={1}
          className="flex-1 py-1"
        >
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
