import { DEFAULT_MATRIX } from '@pacemark/domain/permissions';
import { getActionFromState } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onlineManager } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { followLiveUpdates } from '@/api/live';
import { send } from '@/api/outbox/outbox';
import { sessionStore } from '@/api/session';
import { ServerAddressSheet } from '@/features/auth/ServerAddressSheet';
import { MeetingsScreen } from '@/features/meetings/MeetingsScreen';
import { InviteSheet } from '@/features/organisation/InviteSheet';
import { RolePermissionsScreen } from '@/features/organisation/RolePermissionsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { linking } from '@/navigation/routes';
import { me, pageOf } from './support/records';
import { renderScreen, serve, SERVER, writesOf } from './support/render';

jest.mock('expo-file-system', () => require('./support/file-system'));
jest.mock('expo-linking', () => ({ createURL: () => 'pacemark:///' }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('an invite’s code and link go to the clipboard', async () => {
  await renderScreen(<InviteSheet team={{ id: 'sales', name: 'Sales' }} onClose={() => {}} />);
  await press('Copy code');
  await press('Copy link');
  expect(setStringAsync.mock.calls).toEqual([
    ['ACDEFGHJ'],
    [`${SERVER}/app/join?code=ACDEFGHJ&team=sales`],
  ]);
});

test('changing the server asks first while something is unsent', async () => {
  serve({ 'GET /server': {} });
  await renderScreen(<ServerAddressSheet onClose={() => {}} />);
  await act(async () => {
    onlineManager.setOnline(false);
    await send({ kind: 'comment', planId: 'plan', planTitle: 'Renewals', text: 'Soon' });
  });
  await fireEvent.changeText(screen.getByLabelText('Address'), '127.0.0.1:4800');
  await press('Connect');
  expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
  await press('Cancel');
  expect(sessionStore.get().server).toBe(SERVER);

  await press('Connect');
  await press('Change anyway');
  await waitFor(() =>
    expect(sessionStore.get()).toEqual({ server: 'http://127.0.0.1:4800', account: null }),
  );
});

test('whenever the live socket is ready again, the screen is read again', async () => {
  const sockets = [];
  globalThis.WebSocket = jest.fn(function () {
    sockets.push(Object.assign(this, { close() {} }));
  });
  const requests = serve({ 'GET /meetings': pageOf([]) });
  await renderScreen(<MeetingsScreen />);
  const stop = followLiveUpdates(SERVER, 'token');
  const data = JSON.stringify({ type: 'ready', ids: [], personal: true });
  for (const connection of [0, 1]) {
    await waitFor(() => expect(sockets).toHaveLength(connection + 1), { timeout: 5000 });
    await act(async () => {
      sockets[connection].onmessage({ data });
      await new Promise((resolve) => setTimeout(resolve, 20));
    });
    expect(requests).toHaveLength(connection + 2);
    sockets[connection].onclose({ code: 1006 });
  }
  stop();
});

test('Settings saves when a plan’s reminder comes', async () => {
  const requests = serve({ 'PATCH /me': me });
  await renderScreen(<SettingsScreen />);
  await press(/When a plan of mine is ending/);
  await fireEvent.press(screen.getByRole('radio', { name: 'On its last day' }));
  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull());
  expect(writesOf(requests)).toMatchObject([{ body: { reminderPrefs: { dueSoonDays: 0 } } }]);
});

test('a leader reads the matrix, and can change nothing', async () => {
  const items = Object.entries(DEFAULT_MATRIX).map(([role, perms]) => ({ role, perms }));
  serve({ 'GET /roles': { items } });
  await renderScreen(<RolePermissionsScreen />);
  expect(await screen.findAllByLabelText('Leader: yes')).toHaveLength(4);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a link opens over its own tab, or over whatever is open already', () => {
  const state = linking.getStateFromPath('app/plans/renewals', linking.config);
  const plan = { name: 'Plan', params: { id: 'renewals' } };
  expect(state.routes).toMatchObject([{ state: { routes: [{ name: 'Plans' }] } }, plan]);
  expect(getActionFromState(state, linking.config)).toMatchObject({
    type: 'NAVIGATE',
    payload: plan,
  });
});
