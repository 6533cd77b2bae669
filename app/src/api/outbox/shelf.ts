import { keptUrl, type FileRef } from '../files/file-ref';
import type { Message, OutboxItem } from './item';

/** What the outbox needs of a device. */
export interface Device {
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  keepFile: (id: string, url: string) => Promise<void>;
  dropFile: (id: string) => Promise<void>;
  newKey: () => string;
  aloneAmongTabs: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
}

/** Runs each piece of work after the one before it, in this tab and in any other. */
export function oneAtATime({ aloneAmongTabs }: Device, name: string) {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = last.then(() => aloneAmongTabs(name, work));
    last = result.catch(() => undefined);
    return result;
  };
}

export type Shelf = ReturnType<typeof openShelf>;

/**
 * One person's unsent items on disk. Each has a key of its own, so that no write, and no other
 * tab, can damage another item. Nothing is held in memory.
 */
export function openShelf(device: Device, owner: string, onChange: () => void) {
  const { storage } = device;
  const keyStart = `outbox ${owner} `;
  const inTurn = oneAtATime(device, `${keyStart}writing`);

  async function read(keys: string[]): Promise<OutboxItem[]> {
    const stored = keys.length > 0 ? await storage.multiGet(keys) : [];
    return stored.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as OutboxItem]));
  }
  async function list(): Promise<OutboxItem[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyStart));
    return (await read(keys)).sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  }
  const find = async (id: string) => (await read([keyStart + id]))[0];
  const nextPosition = async () => ((await list()).at(-1)?.position ?? 0) + 1;

  async function write(item: OutboxItem): Promise<void> {
    await storage.setItem(keyStart + item.id, JSON.stringify(item));
    onChange();
  }
  const dropFiles = (files: { id: string }[]) =>
    Promise.allSettled(files.map(({ id }) => device.dropFile(id)));

  /** Does nothing once the item has gone, so that a slower tab cannot bring it back. */
  const ifStillThere = (id: string, change: (item: OutboxItem) => Promise<unknown>) =>
    inTurn(async () => {
      const item = await find(id);
      if (item) await change(item);
    });

  return {
    keyStart,
    list,
    find,

    /** Settles once the item and copies of its files are on disk, and otherwise keeps nothing. */
    add: (message: Message, picked: FileRef[] = []) =>
      inTurn(async () => {
        const copies = picked.map((file) => ({ ...file, id: device.newKey() }));
        try {
          for (const { id, url } of copies) await device.keepFile(id, url);
          const files = copies.map((file) => ({ ...file, url: keptUrl(file.id) }));
          const place = { id: device.newKey(), position: await nextPosition() };
          await write({ ...place, message, files, queuedAt: Date.now(), refusal: null });
          return place.id;
        } catch (error) {
          await dropFiles(copies);
          throw error;
        }
      }),

    update: (id: string, change: Partial<OutboxItem>) =>
      ifStillThere(id, (item) => write({ ...item, ...change })),

    /** Queues a refused item again, last. With another `message` it leaves its files behind. */
    requeue: (id: string, message?: Message) =>
      ifStillThere(id, async (item) => {
        const replaced = message && { message, files: [] };
        await write({ ...item, ...replaced, position: await nextPosition(), refusal: null });
        if (replaced) await dropFiles(item.files);
      }),

    remove: (id: string) =>
      ifStillThere(id, async ({ files }) => {
        await storage.removeItem(keyStart + id);
        onChange();
        await dropFiles(files);
      }),
  };
}
