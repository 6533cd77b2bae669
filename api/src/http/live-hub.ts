import { LIVE_SIGNED_OUT } from '@pacemark/domain/contract/live';
import type { Directory } from '@pacemark/domain/directory';
import type { WebSocket } from 'ws';
import { endedAmong } from '../auth/sessions.ts';
import type { Change } from '../core/changes.ts';
import type { Services } from '../core/services.ts';
import { forCrowd, newsAmong, PERSONAL, READY } from './live-news.ts';
import { Rounds } from './live-rounds.ts';

// Each telling is a write for each person, so however busy the organisation is, they are spaced.
const pauseAmong = forCrowd(0.5, 100);
const pauseAmongWatchers = forCrowd(0.5, 25);
const SERVICE_RESTART = 1012;

export interface Listener {
  socket: WebSocket;
  userId: string;
  tokenHash: string;
  /** The records that it says are on its screen. Whether it may see them is judged at each change. */
  watching: readonly string[];
}

/** Tells each connected person of the changes that they may see, and of no others. */
export class LiveHub {
  private readonly services: Services;
  private readonly onError: (error: unknown) => void;
  private readonly listeners = new Map<string, Set<Listener>>();
  private readonly toEveryone = new Rounds((changes) => {
    this.tell(changes, this.everyone());
    return pauseAmong(this.listeners.size);
  });
  private readonly toWatchers = new Rounds((changes) =>
    pauseAmongWatchers(this.tellWatchers(changes)),
  );

  constructor(services: Services, onError: (error: unknown) => void) {
    this.services = services;
    this.onError = onError;
    services.changes.on('committed', this.receive).on('relayed', this.receive);
    services.changes.on('missed', this.catchUp);
  }

  stop(): void {
    this.services.changes.off('committed', this.receive).off('relayed', this.receive);
    this.services.changes.off('missed', this.catchUp);
    this.toEveryone.stop();
    this.toWatchers.stop();
  }

  socketsOf(userId: string): number {
    return this.listeners.get(userId)?.size ?? 0;
  }

  add(listener: Listener): void {
    const { socket, userId } = listener;
    const own = this.listeners.get(userId) ?? new Set();
    this.listeners.set(userId, own.add(listener));
    socket.once('close', () => {
      own.delete(listener);
      if (own.size === 0) this.listeners.delete(userId);
    });
    socket.send(READY);
  }

  private everyone(): Listener[] {
    return [...this.listeners.values()].flatMap((own) => [...own]);
  }

  private readonly receive = (changes: readonly Change[]): void => {
    if (this.listeners.size === 0) return;
    this.signOut(new Set(changes.flatMap((change) => change.endedSessions ?? [])));
    for (const userId of new Set(changes.flatMap((change) => change.personal))) {
      for (const { socket } of this.listeners.get(userId) ?? []) socket.send(PERSONAL);
    }
    const shared = changes.filter((change) => change.orgId !== null);
    // Those who are looking at a record do not wait for the crowd's turn.
    if (this.toEveryone.isPausing) this.toWatchers.add(shared);
    this.toEveryone.add(shared);
  };

  /** Among what was missed may be a sign-out, so tokens are checked before all read afresh. */
  private readonly catchUp = (): void => {
    const listeners = this.everyone();
    const tokenHashes = listeners.map((listener) => listener.tokenHash);
    endedAmong(this.services, tokenHashes).then(
      (ended) => {
        this.signOut(ended);
        for (const { socket } of listeners) socket.send(READY);
      },
      (error: unknown) => this.startOver(error),
    );
  };

  /** When the hub cannot work out whom to tell, clients reconnect and read afresh. */
  private startOver(error: unknown): void {
    this.onError(error);
    for (const { socket } of this.everyone()) socket.close(SERVICE_RESTART);
  }

  private signOut(tokenHashes: Set<string>): void {
    if (tokenHashes.size === 0) return;
    for (const { socket, tokenHash } of this.everyone()) {
      if (tokenHashes.has(tokenHash)) socket.close(LIVE_SIGNED_OUT);
    }
  }

  /** Record by record, so that watching a hidden one brings no message. Gives how many it told. */
  private tellWatchers(changes: Change[]): number {
    const changed = new Set(changes.flatMap((change) => change.ids));
    const watches = this.everyone().flatMap((listener) =>
      listener.watching.filter((id) => changed.has(id)).map((id) => ({ id, listener })),
    );
    for (const [id, ofRecord] of Map.groupBy(watches, (watch) => watch.id)) {
      this.tell(
        changes.filter(({ ids }) => ids.includes(id)),
        ofRecord.map(({ listener }) => listener),
      );
    }
    return watches.length;
  }

  private tell(changes: Change[], listeners: Listener[]): void {
    for (const [orgId, ofOrg] of Map.groupBy(changes, (change) => change.orgId ?? '')) {
      this.currentDirectory(orgId)
        .then((org) => this.tellWithin(org, ofOrg, listeners))
        .catch((error: unknown) => this.startOver(error));
    }
  }

  private async currentDirectory(orgId: string): Promise<Directory> {
    const { directoryVersion } = await this.services.store.db
      .selectFrom('organisations')
      .select('directoryVersion')
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    return this.services.directories.at(orgId, directoryVersion);
  }

  private tellWithin(org: Directory, changes: Change[], listeners: Listener[]): void {
    const crowd = [...this.listeners.keys()].filter((userId) => org.people.has(userId));
    const newsFor = newsAmong(org, changes, crowd.length);
    for (const { socket, userId } of listeners) {
      const person = org.people.get(userId);
      const news = person?.active && newsFor(person);
      if (news) socket.send(news);
    }
  }
}
