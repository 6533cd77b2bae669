import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMe } from '@/api/me';
import { useApi } from '@/api/queries';
import { useColumn } from '@/theme/layout';
import { Icon } from '@/ui/Icon';
import { Logo } from '@/ui/Logo';
import { Text } from '@/ui/Text';
import { TABS, type Tab } from './tabs';

interface Props {
  current: Tab['name'];
  onOpen: (name: Tab['name']) => void;
}

const LARGEST_COUNT = 99;
/** Five labels must fit one line, whatever the text size. */
const LARGEST_SCALE = 1.2;

function Count({ value, className = '' }: { value: number; className?: string }) {
  return (
    <View
      className={`min-w-5 items-center rounded-full border border-edge bg-red px-1 ${className}`}
    >
      <Text variant="small" strong tone="onAccent" maxFontSizeMultiplier={LARGEST_SCALE}>
        {value > LARGEST_COUNT ? `${LARGEST_COUNT}+` : value}
      </Text>
    </View>
  );
}

function useTabs({ current, onOpen }: Props) {
  const openTodos = useApi('GET /home', {}).data?.openTodos ?? 0;
  return TABS.map((tab) => {
    const count = tab.name === 'Todos' ? openTodos : 0;
    const isCurrent = tab.name === current;
    const control = {
      role: 'tab' as const,
      'aria-selected': isCurrent,
      'aria-label': count > 0 ? `${tab.title}, ${count} open` : tab.title,
      onPress: () => onOpen(tab.name),
    };
    return { ...tab, count, isCurrent, control };
  });
}

export function BottomBar(props: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-edge bg-card"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="flex-row">
        {useTabs(props).map(({ name, title, icon, count, isCurrent, control }) => (
          <Pressable
            key={name}
            className="min-h-14 flex-1 items-center justify-center gap-1 pt-1 active:bg-well"
            {...control}
          >
            <Icon name={icon} size={22} tone={isCurrent ? 'ink' : 'quiet'} />
            <Text
              variant="small"
              strong={isCurrent}
              tone={isCurrent ? 'ink' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={LARGEST_SCALE}
            >
              {title}
            </Text>
            {count > 0 && <Count value={count} className="absolute left-1/2 top-1 ml-1" />}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

export function TopBar(props: Props) {
  const { organisation } = useMe().membership;
  return (
    <View role="navigation" className="border-b border-edge bg-card">
      <View className="flex-row items-center gap-3 py-2" style={useColumn('dashboard')}>
        <Logo size={32} />
        <Text variant="heading">Pacemark</Text>
        <Text tone="quiet" numberOfLines={1} className="flex-1">
          {organisation.name}
        </Text>
        <View role="tablist" className="flex-row gap-1">
          {useTabs(props).map(({ name, title, icon, count, isCurrent, control }) => (
            <Pressable
              key={name}
              className={`min-h-11 flex-row items-center gap-2 rounded-full px-4 ${isCurrent ? 'bg-ink' : 'hover:bg-well active:bg-well'}`}
              {...control}
            >
              <Icon name={icon} size={18} tone={isCurrent ? 'paper' : 'ink'} />
              <Text strong tone={isCurrent ? 'paper' : 'ink'}>
                {title}
              </Text>
              {count > 0 && <Count value={count} />}
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
