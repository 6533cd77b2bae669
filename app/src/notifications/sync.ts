import type { ReminderFacts } from '@pacemark/domain/contract/reminders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceOwner, sessionStore } from '@/api/session';
import { gateway } from './local-gateway';
import { remindersAhead, remindersOfNew, todoReminderId } from './wording';

const KNOWN_KEY = 'reminders.known';

/** The to-dos that this device has already told its recipient of, or found at their sign-in. */
interface Known {
  recipient: string;
  ids: string[];
  /** When there were more than the server lists: to-dos older than this one were there too. */
  oldestId: string;
}

let lastTurn = Promise.resolve();

/** One change at a time, so that nothing is scheduled twice, or after a sign-out has cleared it. */
function inTurn(work: () => Promise<void>): Promise<void> {
  // A failure is put right by the next change, and must not stop that from running.
  lastTurn = lastTurn.then(work).catch((error) => console.warn('Reminders failed:', error));
  return lastTurn;
}

async function rescheduleAhead(facts: ReminderFacts): Promise<void> {
  const wanted = remindersAhead(facts, Date.now());
  const present = await gateway.scheduled();
  for (const { id, when } of present) {
    if (when !== 'now' && !wanted.some((reminder) => reminder.id === id)) await gateway.cancel(id);
  }
  const unchanged = new Set(present.map((reminder) => JSON.stringify(reminder)));
  for (const reminder of wanted) {
    if (!unchanged.has(JSON.stringify(reminder))) await gateway.schedule(reminder);
  }
}

async function tellNewTodos(recipient: string, { todos, openTodos }: ReminderFacts) {
  const known = JSON.parse((await AsyncStorage.getItem(KNOWN_KEY)) ?? 'null') as Known | null;
  const ids = todos.map(({ id }) => id);
  const oldestId = openTodos > ids.length ? (ids.at(-1) ?? '') : '';
  await AsyncStorage.setItem(
    KNOWN_KEY,
    JSON.stringify({ recipient, ids, oldestId } satisfies Known),
  );
  if (known?.recipient !== recipient) return;
  for (const id of known.ids) {
    if (!ids.includes(id)) await gateway.cancel(todoReminderId(id));
  }
  const fresh = todos.filter(({ id }) => id > known.oldestId && !known.ids.includes(id));
  for (const reminder of remindersOfNew(fresh)) await gateway.schedule(reminder);
}

/** Brings the device's notifications into line with what the server said to `recipient`. */
export const syncReminders = (recipient: string, facts: ReminderFacts) =>
  inTurn(async () => {
    if (recipient !== deviceOwner()) return;
    await gateway.register(recipient);
    await rescheduleAhead(facts);
    await tellNewTodos(recipient, facts);
  });

// However a session ends (signing out, a refused token, another server), its reminders go too.
sessionStore.subscribe(() => {
  const recipient = deviceOwner();
  void inTurn(async () => {
    await gateway.register(recipient);
    if (!recipient) await AsyncStorage.removeItem(KNOWN_KEY);
  });
});
