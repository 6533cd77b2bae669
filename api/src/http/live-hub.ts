import { isInAudience } from '@pacemark/domain/audience';
import { LIVE_SIGNED_OUT, type LiveMessage } from '@pacemark/domain/contract/live';
import type { Directory, Person } from '@pacemark/domain/directory';
import type { WebSocket } from 'ws';
import { endedAmong } from '../auth/sessions.ts';
import type { Change } from '../core/changes.ts';
import type { Services } from '../core/services.ts';

/** A time that grows with the number of people connected. */
const forCrowd = (msEach: number, leastMs: number) => (people: number) =>
  Math.max(Math.round(people * msEach), leastMs);
/** Onlookers are told at most this often, however busy the organisation is. */
const pauseAmong = forCrowd(0.5, 100);
/** How long they may take to read lists and figures again. */
const catchUpAmong = forCrowd(50, 800);
const MOST_IDS = 100;
const SERVICE_RESTART = 1012;

interface Listener {
  socket: WebSocket;
  userId: string;
  tokenHash: string;
}

const encode = (message: LiveMessage) => JSON.stringify(message);
const READY = encode({ type: 'ready', ids: [], personal: true, withinMs: 0 });
const PERSONAL = encode({ type: 'changed', ids: [], personal: true, withinMs: 0 });

function newsOf(changes: Change[], withinMs: number): string | null {
  if (changes.length === 0) return null;
  const ids = [...new Set(changes.flatMap((change) => change.ids))];
  return encode({
    type: 'changed',
    ids: ids.length > MOST_IDS ? [] : ids,
    personal: false,
    withinMs,
  });
}

/** Those who have manager figures that the change alters. */
function overseersOf(org: Directory, { teamId = '' }: Change): string[] {
  if (!org.teams.has(teamId)) return [];
  return [org.ownerId, ...org.lineOf(teamId).map((team) => team.leaderId)];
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
    services.changes.on('committed', this.receive).on('relayed', this.receive);
    services.changes.on('missed', this.catchUp);
  }

  stop(): void {
    this.services.changes.off('committed', this.receive).off('relayed', this.receive);
    this.services.changes.off('missed', this.catchUp);
    if (this.cooldown) clearTimeout(this.cooldown);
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
    for (const change of changes) if (change.orgId !== null) this.waiting.push(change);
    if (!this.cooldown) this.broadcast();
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

  private broadcast(): void {
    const changes = this.waiting;
    this.waiting = [];
    this.cooldown = null;
    if (changes.length === 0) return;
    this.cooldown = setTimeout(() => this.broadcast(), pauseAmong(this.listeners.size)).unref();
    for (const [orgId, ofOrg] of Map.groupBy(changes, (change) => change.orgId ?? '')) {
      this.currentDirectory(orgId)
        .then((org) => this.tellAudiences(org, ofOrg))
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

  private tellAudiences(org: Directory, changes: Change[]): void {
    const present = [...this.listeners].flatMap(([userId, own]) => {
      const person = org.people.get(userId);
      return person?.active ? [{ person, own }] : [];
    });
    const spreadMs = catchUpAmong(present.length);
    const open = changes.filter(({ audience }) => audience === 'all');
    // Most people see only what everyone does, and so share one message.
    const common = newsOf(open, spreadMs);
    const named = new Set(changes.flatMap(({ audience }) => (audience === 'all' ? [] : audience)));
    const overseers = new Set(changes.flatMap((change) => overseersOf(org, change)));

    function newsFor(person: Person): string | null {
      const isNamed = named.size > 0 && org.principalsOf(person).some((id) => named.has(id));
      if (!isNamed && !overseers.has(person.id)) return common;
      const seen = changes.filter(({ audience }) => isInAudience(org, person, audience));
      const isTheirs = seen.some((change) => overseersOf(org, change).includes(person.id));
      return newsOf(seen, isTheirs ? catchUpAmong(1) : spreadMs);
    }
    for (const { person, own } of present) {
      const news = newsFor(person);
      if (news) for (const { socket } of own) socket.send(news);
    }
  }
}
