import type { SampleAccount } from '@pacemark/domain/contract/server';
import type { CodeSender } from '../auth/code-sender.ts';
import type { Store } from '../db/store.ts';
import { ChangeBus } from './changes.ts';
import { Clock } from './clock.ts';
import { Directories } from './directories.ts';

export interface Settings {
  /** Takes the code 000000, has no rate limits, and obeys `PUT /stand-in`. */
  standIn: boolean;
  /** Lets people create organisations when one already exists. */
  openSignup: boolean;
  attachmentsDir: string;
  codeSender: CodeSender;
  /** Offered for one-tap entry in the demo. */
  sampleAccounts: SampleAccount[];
}

/** What lives as long as the server does. */
export interface Services {
  store: Store;
  settings: Settings;
  clock: Clock;
  directories: Directories;
  changes: ChangeBus;
}

export function createServices(store: Store, settings: Settings): Services {
  const directories = new Directories(store);
  return { store, settings, directories, clock: new Clock(), changes: new ChangeBus() };
}
