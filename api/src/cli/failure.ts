import { NewerDatabase } from '../db/migrate.ts';

/** Something that the operator can put right. Its message is all that they are shown. */
export class Failure extends Error {}

const CAUSES: Partial<Record<string, string>> = {
  EACCES: 'permission is denied',
  EPERM: 'permission is denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
  EEXIST: 'a file of that name is in the way',
  ENOTDIR: 'a file is in the way of that path',
  ENOENT: 'the path does not exist',
  EADDRINUSE: 'the port is taken; choose another with --port',
  EADDRNOTAVAIL: 'this machine has no such address; check --host',
  ENOTFOUND: 'the host name is not known',
};

/** Runs `step`; if it fails, says "Cannot {doing}: {why}." */
export async function tryTo<Result>(doing: string, step: () => Result | Promise<Result>) {
  try {
    return await step();
  } catch (error) {
    if (error instanceof Failure) throw error;
    if (error instanceof NewerDatabase) throw new Failure(error.message);
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Failure(`Cannot ${doing}: ${CAUSES[code] ?? message}.`);
  }
}
