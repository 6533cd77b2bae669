import type { Page } from '@pacemark/domain/contract/fields';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, type InfiniteData } from '@tanstack/react-query';
import { showToast } from '@/ui/overlays';
import { currentSending, watched } from '../client';
import { dropFile, keepFile } from '../files/device-files';
import type { FileRef } from '../files/file-ref';
import { uploadFile } from '../files/upload';
import { exchange } from '../http';
import { newKey } from '../new-key';
import { aloneAmongTabs, onStoredByOtherTab } from '../other-tabs';
import { planRequests } from '../plan-reads';
import { pagesQuery } from '../queries';
import { queryClient, refreshAll } from '../query-client';
import { deviceOwner, sessionStore } from '../session';
import { createStore, useStore } from '../store';
import type { Message, OutboxItem } from './item';
import { createSender, type Progress, type Transport } from './sender';
import { openShelf, type Device, type Shelf } from './shelf';

/** A form waits this long for the server's verdict, and then leaves its item to the queue. */
const FORM_WAITS_MS = 3000;
const NO_ROOM =
  'This device’s storage is full, so this could not be saved. Free some space and try again.';

const device: Device = { storage: AsyncStorage, keepFile, dropFile, newKey, aloneAmongTabs };
const items = createStore<OutboxItem[]>([]);
const progress = createStore<Progress | null>(null);
let current: { shelf: Shelf; replay: () => Promise<void>; close: () => void } | null = null;

/** What the signed-in person has not yet got to the server, oldest first. */
export const useUnsent = () => useStore(items);
export const useSendingProgress = () => useStore(progress);

function opened() {
  if (!current) throw new Error('The outbox needs someone to be signed in.');
  return current;
}

/** Holds on to the token of this moment, so that nobody else's sign-in can send these items. */
function transportNow(): Transport {
  const sending = currentSending();
  return {
    upload: (file, onProgress) =>
      uploadFile(file, { ...sending, idempotencyKey: file.id }, onProgress),
    post: ([key, request], idempotencyKey) =>
      watched(sending, exchange(key, request, { ...sending, idempotencyKey })),
  };
}

/** Without this, a report would be in neither place if the signal went before the next read. */
function showInItsList({ kind, planId }: Message, record: { id: string }): void {
  const { reports, comments } = planRequests(planId);
  const list =
    kind === 'report'
      ? pagesQuery('GET /plans/:id/reports', reports)
      : pagesQuery('GET /comments', comments);
  const queryKey: unknown[] = [...list.queryKey];
  queryClient.setQueryData<InfiniteData<Page<{ id: string }>>>(queryKey, (data) => {
    const [first, ...rest] = data?.pages ?? [];
    if (!data || !first || first.items.some(({ id }) => id === record.id)) return data;
    return { ...data, pages: [{ ...first, items: [record, ...first.items] }, ...rest] };
  });
}

const tellSent = ({ kind }: Message) => kind === 'report' && showToast('Report sent for approval.');
const tellRefused = (reason: string) => showToast(`Not sent: ${reason}`, 'failure');

/** Shows and sends what `owner`, who has just signed in, has queued. */
function open(owner: string) {
  let latestListing = 0;
  async function show() {
    const listing = ++latestListing;
    const listed = await shelf.list();
    if (listing === latestListing && current?.shelf === shelf) items.set(listed);
  }
  const shelf = openShelf(device, owner, () => void show());
  const sender = createSender({
    device,
    shelf,
    queryClient,
    transport: transportNow(),
    onProgress: progress.set,
    onSent({ message }, answer) {
      showInItsList(message, answer as { id: string });
      void refreshAll();
      tellSent(message);
    },
    onRefused(_item, reason) {
      void refreshAll();
      tellRefused(reason);
    },
  });
  function catchUp() {
    void show();
    if (onlineManager.isOnline()) void sender.replay();
  }
  catchUp();
  const stops = [
    onlineManager.subscribe(catchUp),
    focusManager.subscribe(catchUp),
    onStoredByOtherTab(shelf.keyStart, catchUp),
    sender.stop,
  ];
  return { shelf, replay: sender.replay, close: () => stops.forEach((stop) => stop()) };
}

function followSession(): void {
  const owner = deviceOwner();
  current?.close();
  items.set([]);
  progress.set(null);
  current = owner === null ? null : open(owner);
}
followSession();
sessionStore.subscribe(followSession);

/** Gives what went wrong, in which case nothing is queued and the form must keep its input. */
export async function send(message: Message, files?: FileRef[]): Promise<string | null> {
  const { shelf, replay } = opened();
  const id = await shelf.add(message, files).catch(() => null);
  if (id === null) {
    showToast(NO_ROOM, 'failure');
    return NO_ROOM;
  }
  if (onlineManager.isOnline()) {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, FORM_WAITS_MS);
      void replay().then(() => (clearTimeout(timer), resolve()));
    });
  }
  const left = await shelf.find(id);
  if (!left) tellSent(message);
  else if (left.refusal === null)
    showToast('Queued. It is saved on this device until it has been sent.');
  else {
    await shelf.remove(id);
    tellRefused(left.refusal);
  }
  return left?.refusal ?? null;
}

/** Queues a refused item again, as it is or as another message. Gives whether that was saved. */
export async function sendAgain(id: string, message?: Message): Promise<boolean> {
  const { shelf, replay } = opened();
  try {
    await shelf.requeue(id, message);
  } catch {
    showToast(NO_ROOM, 'failure');
    return false;
  }
  void replay();
  return true;
}

export const discard = (id: string) => opened().shelf.remove(id);
