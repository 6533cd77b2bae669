import { useNavigation } from '@react-navigation/native';
import type { Message, OutboxItem } from '@/api/outbox/item';
import { useUnsent } from '@/api/outbox/outbox';
import { Section } from '@/ui/Section';
import { UnsentCard } from './UnsentCard';

export const useUnsentOf = (planId: string, kind: Message['kind']) =>
  useUnsent().filter(({ message }) => message.planId === planId && message.kind === kind);

/** Items on their own plan's screen, where they will appear once sent. */
export function UnsentRows({ items }: { items: OutboxItem[] }) {
  return items.map((item) => <UnsentCard key={item.id} item={item} />);
}

/** Every unsent item, so that none is stranded on a plan that can no longer be opened. */
export function UnsentItems() {
  const navigation = useNavigation();
  const items = useUnsent();
  if (items.length === 0) return null;
  return (
    <Section title="On this device only" count={items.length}>
      {items.map((item) => (
        <UnsentCard
          key={item.id}
          item={item}
          onOpen={() => navigation.navigate('Plan', { id: item.message.planId })}
        />
      ))}
    </Section>
  );
}
