import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { call } from '@/api/client';
import { watchConnection } from '@/api/connection';
import { send } from '@/api/outbox/outbox';
import { queryClient } from '@/api/query-client';
import { CACHE_CHARACTERS, persistReads, pinRecords, restoreReads } from '@/api/read-cache';
import { endSession, sessionStore, startSession } from '@/api/session';
import { FileList } from '@/features/attachments/FileList';
import { UnsentItems } from '@/features/outbox/UnsentItems';
import { ReportSheet } from '@/features/reports/ReportSheet';
import { calls, disk } from './support/file-system';
import { me, plan } from './support/records';
import { refusal, renderScreen, serve, SERVER, writesOf } from './support/render';

jest.mock('expo-file-system', () => require('./support/file-system'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const MB = 2 ** 20;
const REPORTS = 'POST /plans/plan/reports';
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const setOnline = (isOnline: boolean) => act(async () => onlineManager.setOnline(isOnline));
const keptFiles = () => [...disk.keys()].filter((uri) => uri.startsWith('file:///documents/'));

async function pick(picker, label: string, assets) {
  for (const { uri, bytes } of assets ?? []) disk.set(uri, bytes);
  picker.mockResolvedValueOnce({ canceled: assets === null, assets });
  await press(label);
}

async function openReportSheet() {
  const onClose = jest.fn();
  await renderScreen(
    <>
      <ReportSheet plan={plan} onClose={onClose} />
      <UnsentItems />
    </>,
  );
  await fireEvent.changeText(screen.getByLabelText('Amount in this batch'), '5');
  return onClose;
}

describe('the pickers', () => {
  test('a photo and a file are copied, wait offline, and go up before their report', async () => {
    const requests = serve({ [REPORTS]: { id: 'report' } });
    const onClose = await openReportSheet();
    await pick(launchImageLibraryAsync, 'Add photo', [
      { uri: 'file:///cache/1', fileName: null, bytes: 9 },
    ]);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 10 }),
    );
    const contract = { uri: 'file:///cache/2', name: 'Zoë 王.pdf', mimeType: 'application/pdf' };
    await pick(getDocumentAsync, 'Add file', [{ ...contract, bytes: 20 * MB }]);
    await setOnline(false);
    await press('Send report');
    await waitFor(() => expect(onClose).toHaveBeenCalled());

    // The system empties its cache while the report waits.
    disk.delete('file:///cache/1');
    disk.delete('file:///cache/2');
    const copies = keptFiles();
    calls.upload.mockImplementation(async (_uri, _url, { parameters }) => ({
      status: 200,
      body: JSON.stringify({ id: `id of ${parameters.name}` }),
    }));
    await setOnline(true);
    await screen.findByText('Report sent for approval.');
    const headers = { authorization: 'Bearer token', 'idempotency-key': expect.any(String) };
    expect(calls.upload.mock.calls).toMatchObject([
      [
        copies[0],
        `${SERVER}/attachments`,
        { headers, uploadType: 1, fieldName: 'file', mimeType: 'image/jpeg' },
      ],
      [copies[1], `${SERVER}/attachments`, { mimeType: 'application/pdf' }],
    ]);
    expect(writesOf(requests)).toMatchObject([
      { body: { amount: 5, attachmentIds: ['id of Photo.jpg', 'id of Zoë 王.pdf'] } },
    ]);
    expect(keptFiles()).toEqual([]);
  });

  test('a cancelled pick adds nothing, and a file too large or too many is left out', async () => {
    serve({});
    await openReportSheet();
    await pick(launchImageLibraryAsync, 'Add photo', null);
    await pick(getDocumentAsync, 'Add file', [
      { uri: 'file:///cache/big', name: 'big.zip', bytes: 20 * MB + 1 },
    ]);
    await screen.findByText('“big.zip” is too large. A file can be at most 20 MB.');
    expect(screen.queryAllByTestId('file')).toEqual([]);

    const eleven = Array.from({ length: 11 }, (_, n) => ({
      uri: `file:///cache/${n}`,
      name: `${n}.txt`,
      bytes: 1,
    }));
    await pick(getDocumentAsync, 'Add file', eleven);
    await screen.findByText('At most 10 files can be attached.');
    expect(screen.getAllByTestId('file')).toHaveLength(10);
    expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
  });

  test('a file is fetched with the token, and shared where no viewer takes it', async () => {
    const file = {
      url: '/attachments/a',
      name: '../Q1: notes.txt',
      mime: 'text/plain',
      sizeBytes: 1,
    };
    await renderScreen(<FileList files={[file]} />);
    const opened = ['file:///cache/opened/__Q1_ notes.txt', { mimeType: 'text/plain' }];
    calls.canPreview.mockReturnValueOnce(true);
    await press(/^Open/);
    await waitFor(() => expect(calls.preview).toHaveBeenCalledWith(...opened));
    expect(calls.download.mock.calls).toMatchObject([
      [`${SERVER}/attachments/a`, { headers: { authorization: 'Bearer token' } }],
    ]);
    await press(/^Open/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(...opened));
  });
});

describe('the outbox', () => {
  async function queueOffline(answer) {
    const requests = serve({ [REPORTS]: answer, 'POST /comments': { id: 'comment' } });
    await renderScreen(<UnsentItems />);
    await setOnline(false);
    const report = { planIndicatorId: 'a', amount: 5, note: 'On site' };
    const about = { planId: 'plan', planTitle: 'Q1', indicatorName: 'Renewals', unit: 'deals' };
    await act(() => send({ kind: 'report', ...about, report }));
    await screen.findByText('Queued');
    expect(requests).toEqual([]);
    await setOnline(true);
    return requests;
  }
  const expectEmpty = () => waitFor(() => expect(screen.queryByTestId('unsent')).toBeNull());

  test('after a 503 it stays queued, says why, and is tried again under the same key', async () => {
    const answer = jest.fn(() => ({ id: 'report' }));
    const requests = await queueOffline(
      answer.mockReturnValueOnce(refusal(503, 'The disk is full.')),
    );
    await screen.findByText('Trying again shortly. The disk is full.');
    await screen.findByText('Report sent for approval.', {}, { timeout: 10_000 });
    await expectEmpty();
    const [first, second] = requests.map(({ headers }) => headers['idempotency-key']);
    expect([first, requests.length]).toEqual([second, 2]);
  });

  test('a refusal becomes Not sent with its reason, and can be posted as a comment', async () => {
    const requests = await queueOffline(refusal(409, 'This plan has closed.'));
    await screen.findByText('Not sent');
    expect(screen.getByText('This plan has closed.')).toBeOnTheScreen();
    await press('Post as comment');
    await press('Post');
    await expectEmpty();
    await waitFor(() =>
      expect(requests.at(-1).body).toEqual({
        refId: 'plan',
        text: 'Late report: +5 deals · Renewals · On site',
      }),
    );
  });

  test('after a 401 it waits for the same person, and nobody else sends it', async () => {
    await queueOffline(refusal(401, 'Sign in to continue.'));
    await waitFor(() => expect(sessionStore.get().account).toBeNull());
    const requests = serve({ [REPORTS]: { id: 'report' } });
    await act(() => startSession({ token: 'other', userId: 'someone-else' }));
    await expectEmpty();
    await act(() => startSession({ token: 'renewed', userId: me.id }));
    await screen.findByText('Report sent for approval.');
    expect(requests).toMatchObject([{ headers: { authorization: 'Bearer renewed' } }]);
  });

  test('with storage full the form stays open, says so, and sends nothing', async () => {
    const requests = serve({});
    const onClose = await openReportSheet();
    await pick(getDocumentAsync, 'Add file', [{ uri: 'file:///cache/1', name: 'a.txt', bytes: 1 }]);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await press('Send report');
    await screen.findAllByText(/storage is full/);
    expect(screen.getByLabelText('Amount in this batch')).toHaveDisplayValue('5');
    expect([onClose.mock.calls, requests, keptFiles()]).toEqual([[], [], []]);
  });
});

describe('the cache and the connection', () => {
  const signedIn = { server: SERVER, account: { token: 'token', userId: me.id } };
  const keyOf = (id: string) => ['GET /plans/:id', { params: { id } }];
  const snapshot = () => AsyncStorage.getItem('reads');

  test('it keeps pinned and recent reads within its bound, for their reader alone', async () => {
    sessionStore.set(signedIn);
    const stop = persistReads();
    pinRecords(['mine']);
    ['mine', 'old', 'recent'].forEach((id, age) =>
      queryClient.setQueryData(
        keyOf(id),
        { text: 'x'.repeat(CACHE_CHARACTERS * 0.4) },
        { updatedAt: age + 1 },
      ),
    );
    await waitFor(async () => expect(await snapshot()).not.toBeNull(), { timeout: 10_000 });
    stop();
    const saved = await snapshot();

    async function restoredFor(session) {
      sessionStore.set(session);
      await AsyncStorage.setItem('reads', saved);
      await restoreReads();
      return ['mine', 'old', 'recent'].filter((id) => queryClient.getQueryData(keyOf(id)));
    }
    expect(await restoredFor(signedIn)).toEqual(['mine', 'recent']);
    expect(await restoredFor({ ...signedIn, server: 'http://127.0.0.1:4701' })).toEqual([]);
    expect(await restoredFor({ ...signedIn, account: { token: 't', userId: 'ivo' } })).toEqual([]);

    await restoredFor(signedIn);
    const stopAgain = persistReads();
    await endSession();
    stopAgain();
    expect(await snapshot()).toBeNull();
  });

  test('a portal that answers for the server means offline, not signed out', async () => {
    sessionStore.set(signedIn);
    const portal = new Response('<h1>Hotel Wi-Fi</h1>', { status: 401 });
    serve({ 'GET /me': portal, 'GET /health': portal });
    NetInfo.addEventListener.mockReturnValue(() => {});
    const stop = watchConnection();
    await expect(call('GET /me', {})).rejects.toMatchObject({ isPassing: true });
    await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
    expect(sessionStore.get()).toEqual(signedIn);

    serve({ 'GET /health': { status: 'ok' } });
    NetInfo.addEventListener.mock.lastCall[0]({ type: 'cellular', isConnected: true });
    await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    stop();
  });
});
