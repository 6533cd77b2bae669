import { join } from 'node:path';

/** A data folder and a backup are laid out alike. */
export const databaseIn = (folder: string) => join(folder, 'pacemark.db');
export const attachmentsIn = (folder: string) => join(folder, 'attachments');

/** For the server's user alone. */
export const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };
