import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as native from 'expo-notifications';
import { useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { queryClient, refreshAll } from '@/api/query-client';
import { deviceOwner, endSession } from '@/api/session';
import { Reminders } from '@/features/reminders/Reminders';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { syncReminders } from '@/notifications/sync';
import { phone } from './support/notifications';
import { ivo, me } from './support/records';
import { navigation, renderScreen, serve } from './support/render';

jest.mock('expo-notifications', () => require('./support/notifications').notifications);

const LATER = '2199-03-28T09:00:00.000Z';
const due = (planId: string, at = LATER) => ({ planId, title: `Plan ${planId}`, at });
const todo = (id: string, kind = 'planApproval') => ({
  id,
  kind,
  refId: 'ref',
  planId: 'a',
  title: 'Renewals',
});

let facts;
const setFacts = ({ todos = [], ...rest }: any = {}) =>
  (facts = {
    dailyDigest: false,
    dueSoonDays: 3,
    activePlans: 1,
    dueSoon: [],
    openTodos: todos.length,
    todos,
    ...rest,
  });

/** Waits for the read, and then for whatever the app has queued for the system. */
async function settle() {
  await act(() => refreshAll());
  await waitFor(() => expect(queryClient.getQueryData(['GET /reminders', {}])).toEqual(facts));
  for (let turn = 0; turn < 2; turn++) {
    await act(() => new Promise((resolve) => setTimeout(resolve)));
    await act(() => syncReminders('nobody', facts));
  }
}

async function openApp(given = {}, member = me) {
  setFacts(given);
  serve({ 'GET /reminders': () => facts });
  await renderScreen(
    <>
      <Reminders />
      <ReminderSettings />
    </>,
    { member },
  );
  await settle();
}

async function change(given) {
  setFacts(given);
  await settle();
}

async function signOut() {
  await screen.unmount();
  await endSession();
  await syncReminders('nobody', facts);
}

const scheduledIds = () => [...phone.scheduled.keys()].sort();
const shownTitles = () => [...phone.shown.values()].map(({ content }) => content.title);
const currentRoute = () => navigation.getCurrentRoute();

beforeEach(() => phone.reset());

test('due-soon reminders and the digest are scheduled ahead, and follow every change', async () => {
  await openApp({
    dailyDigest: true,
    dueSoon: [due('a'), due('b'), due('past', '2001-01-01T09:00:00Z')],
  });
  expect(scheduledIds()).toEqual(['digest', 'due:a', 'due:b']);
  expect(phone.scheduled.get('digest').trigger).toMatchObject({
    type: 'daily',
    hour: 9,
    minute: 0,
  });
  expect(phone.scheduled.get('due:a')).toMatchObject({
    content: { title: 'Your plan ends in 3 days', body: 'Plan a' },
    trigger: { type: 'date', date: Date.parse(LATER) },
  });

  const lastDay = '2199-03-31T09:00:00.000Z';
  await change({ dueSoonDays: 0, dueSoon: [due('a', lastDay)] });
  expect([...phone.scheduled.values()]).toMatchObject([
    { content: { title: 'Your plan ends today' }, trigger: { date: Date.parse(lastDay) } },
  ]);
});

test('a new to-do is told once; a restart, even from an old answer, repeats nothing', async () => {
  const dueSoon = [due('a')];
  await openApp({ dueSoon, todos: [todo('1')] });
  expect(shownTitles()).toEqual([]);
  const oldAnswer = facts;
  await change({ dueSoon, todos: [todo('2', 'reportApproval'), todo('1')] });
  expect(shownTitles()).toEqual(['A report waits for your approval']);
  expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(2);

  await screen.unmount();
  setFacts({ dueSoon, todos: [todo('3', 'minutes'), ...facts.todos] });
  serve({ 'GET /reminders': () => facts });
  function Restarted() {
    useState(() => queryClient.setQueryData(['GET /reminders', {}], oldAnswer, { updatedAt: 1 }));
    return <Reminders />;
  }
  await renderScreen(<Restarted />);
  await settle();
  expect(shownTitles()).toEqual(['A report waits for your approval', 'Minutes to confirm']);
  expect(native.scheduleNotificationAsync).toHaveBeenCalledTimes(3);

  await change({ dueSoon, todos: [todo('3', 'minutes')] });
  expect(shownTitles()).toEqual(['Minutes to confirm']);
});

test('many new to-dos are told together, and old ones that come into view not at all', async () => {
  await openApp({ todos: [todo('4'), todo('3')], openTodos: 4 });
  await change({ todos: [todo('2'), todo('1')] });
  expect(shownTitles()).toEqual([]);
  await change({ todos: ['8', '7', '6', '5'].map((id) => todo(id)) });
  expect(shownTitles()).toEqual(['4 new to-dos']);
});

test('sign-out clears everything, and nothing of one person reaches the next', async () => {
  await openApp({ dailyDigest: true, dueSoon: [due('a')] });
  await change({ ...facts, todos: [todo('1')], openTodos: 1 });
  const [recipient, theirFacts, theirs] = [deviceOwner(), facts, phone.shown.get('todo:1')];
  await signOut();
  await syncReminders(recipient, theirFacts);
  expect([scheduledIds(), shownTitles()]).toEqual([[], []]);

  phone.tap(theirs);
  await openApp({ todos: [todo('9')] }, { ...me, ...ivo });
  expect([scheduledIds(), shownTitles(), currentRoute().name]).toEqual([[], [], 'UnderTest']);
});

test('a tap opens its item, from a cold start too, and only once', async () => {
  await openApp({ dueSoon: [due('a')] });
  await change({ ...facts, todos: [todo('2', 'minutes'), todo('1')], openTodos: 2 });
  await act(async () => phone.tap(phone.shown.get('todo:2')));
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: 'Meeting', params: { id: 'ref' } }),
  );

  await screen.unmount();
  phone.tap(phone.scheduled.get('due:a'));
  await renderScreen(<Reminders />);
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Plan', params: { id: 'a' } }));
  expect(native.getLastNotificationResponse()).toBeNull();
});

test('permission is asked for once there is cause; refused, only the banner shows', async () => {
  phone.permission = 'unasked';
  await openApp({ activePlans: 0 });
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  await change({ dailyDigest: true, dueSoon: [due('a')], todos: [todo('1')] });
  expect(phone.hadChannelWhenAsked).toEqual([Platform.OS === 'android']);
  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));
  expect(openSettings).toHaveBeenCalled();

  phone.permission = 'granted';
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));
  await settle();
  expect(screen.queryByText(/switched off/)).toBeNull();
  expect([scheduledIds(), shownTitles()]).toEqual([['digest', 'due:a'], []]);
});
