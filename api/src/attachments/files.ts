import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DAY_MS } from '@pacemark/domain/calendar';
import type { Services } from '../core/services.ts';

// A file is named by its attachment's id alone, and never changes once it has that name.

const pathOf = ({ settings }: Services, id: string) => join(settings.attachmentsDir, id);
const incomingOf = ({ settings }: Services) => join(settings.attachmentsDir, 'incoming');

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  await using folder = await open(path);
  await folder.sync();
}

/** Settles once the whole file is on disk under its name. A failure leaves nothing behind. */
export async function storeFile(services: Services, id: string, content: AsyncIterable<Buffer>) {
  const partial = join(incomingOf(services), id);
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  await mkdir(incomingOf(services), { recursive: true });
  const file = createWriteStream(partial, { mode: 0o600, flush: true });
  try {
    await pipeline(hashed, file);
    await rename(partial, pathOf(services, id));
  } catch (error) {
    // A stream that is still opening would make the file again after its removal.
    if (!file.closed) await new Promise<void>((resolve) => file.once('close', resolve));
    await rm(partial, { force: true });
    throw error;
  }
  await flushFolder(services.settings.attachmentsDir);
  return { sizeBytes: file.bytesWritten, sha256: hash.digest('hex') };
}

export const openFile = (services: Services, id: string) => open(pathOf(services, id));

export const removeFile = (services: Services, id: string) =>
  rm(pathOf(services, id), { force: true });

/** Removes what a killed server left half received. */
export async function removePartialFiles(services: Services): Promise<void> {
  await mkdir(incomingOf(services), { recursive: true });
  for (const name of await readdir(incomingOf(services))) {
    const path = join(incomingOf(services), name);
    // An upload that is under way can finish between the listing and this.
    const written = await stat(path).catch(() => null);
    if (written && written.mtimeMs < Date.now() - DAY_MS) await rm(path, { force: true });
  }
}
