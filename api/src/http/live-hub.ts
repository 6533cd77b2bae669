import { isInAudience } from '@pacemark/domain/audience';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@pacemark/domain/contract/live';
import type { Directory } from '@pacemark/domain/directory';
import type { WebSocket } from 'ws';
import type { Change } from '../core/changes.ts';
import type { Services } from '../core/services.ts';

/** Onlookers are told at most this often, however busy the organisation is. */
const BROADCAST_EVERY_MS = 250;
const MOST_IDS = 50;

interface Listener {
  socket: WebSocket;
  userId: string;
  tokenHash: string;
}

function send(socket: WebSocket, type: LiveMessage['type'], ids: string[], personal: boolean) {
  const message: LiveMessage = { type, ids: ids.length > MOST_IDS ? [] : ids, personal };
  socket.send(JSON.stringify(message));
}

/** Tells each connected person of the changes that they may see, and of no others. */
export class LiveHub {
  private readonly services: Services;
  private readonly onError: (error: unknown) => void;
  private readonly listeners = new Map<string, Set<Listener>>();
  private waiting: Change[] = [];
  private cooldown: NodeJS.Timeout | null = null;

  constructor(services: Services, onError: (error: unknown) => void) {
    this.services = services;
    this.onError = onError;
  }

  add(listener: Listener): void {
    const { socket, userId } = listener;
    const own = this.listeners.get(userId) ?? new Set();
    this.listeners.set(userId, own.add(listener));
    socket.once('close', () => {
      own.delete(listener);
      if (own.size === 0) this.listeners.delete(userId);
    });
    send(socket, 'ready', [], true);
  }

  receive(changes: readonly Change[]): void {
    if (this.listeners.size === 0) return;
    const ended = new Set(changes.flatMap((change) => change.endedSessions ?? []));
    if (ended.size > 0) {
      for (const { socket, tokenHash } of [...this.listeners.values()].flatMap((own) => [...own])) {
        if (ended.has(tokenHash)) socket.close(LIVE_SIGNED_OUT);
      }
    }
    for (const userId of new Set(changes.flatMap((change) => change.personal))) {
      for (const { socket } of this.listeners.get(userId) ?? []) send(socket, 'changed', [], true);
    }
    for (const change of changes) if (change.orgId !== null) this.waiting.push(change);
    if (!this.cooldown) this.broadcast();
  }

  stop(): void {
    if (this.cooldown) clearTimeout(this.cooldown);
  }

  private broadcast(): void {
    const changes = this.waiting;
    this.waiting = [];
    this.cooldown = null;
    if (changes.length === 0) return;
    this.cooldown = setTimeout(() => this.broadcast(), BROADCAST_EVERY_MS).unref();
    for (const [orgId, ofOrg] of Map.groupBy(changes, (change) => change.orgId ?? '')) {
      this.currentDirectory(orgId)
        .then((org) => this.tellAudiences(org, ofOrg))
        .catch(this.onError);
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

  private tellAudiences(org: Directory, changes: Change[]): void {
    for (const [userId, own] of this.listeners) {
      const person = org.people.get(userId);
      const seen = person
        ? changes.filter(({ audience }) => isInAudience(org, person, audience))
        : [];
      if (seen.length === 0) continue;
      const ids = [...new Set(seen.flatMap((change) => change.ids))];
      for (const { socket } of own) send(socket, 'changed', ids, false);
    }
  }
}
