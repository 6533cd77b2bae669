import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { DatabaseUnreachable } from '../db/outage.ts';
import { connectionTo } from '../db/postgres-pool.ts';
import type { Change, ChangeBus } from './changes.ts';
import { newId } from './ids.ts';

const CHANNEL = 'pacemark_changes';
/** NOTIFY takes under 8,000 bytes. A message holds only ids, so a character is a byte. */
const PIECES = /.{1,7800}/gs;
/** NOTIFY holds a database-wide lock as it commits, so changes go in batches, after their own commit. */
const BATCH_MS = 20;
const RECONNECT_AFTER_MS = 500;
const PING_EVERY_MS = 5000;
const ANSWER_WITHIN_MS = 5000;

/** `missed` says that the sender may have committed changes that it never sent. */
type Message = readonly Change[] | 'missed';

/** Carries changes between the servers of one PostgreSQL database, by LISTEN and NOTIFY. */
export class Relay {
  private readonly serverId = newId();
  private readonly url: string;
  private readonly bus: ChangeBus;
  private readonly onError: (error: unknown) => void;
  private client: pg.Client | null = null;
  private outgoing: Change[] = [];
  private wake = () => {};
  private isStopping = false;
  private running = Promise.resolve();

  constructor(url: string, bus: ChangeBus, onError: (error: unknown) => void) {
    this.url = url;
    this.bus = bus;
    this.onError = onError;
  }

  async start(): Promise<void> {
    await this.connect();
    this.bus.on('committed', this.queue);
    this.running = this.run();
  }

  /** Sends what is still waiting first. */
  async stop(): Promise<void> {
    this.bus.off('committed', this.queue);
    this.isStopping = true;
    this.wake();
    await this.running;
    await this.client?.end();
  }

  private readonly queue = (changes: readonly Change[]): void => {
    for (const change of changes) this.outgoing.push(change);
    this.wake();
  };

  private async run(): Promise<void> {
    while (!this.isStopping || this.outgoing.length > 0) {
      if (this.client && this.outgoing.length === 0) await this.idle();
      const batch = this.outgoing.splice(0);
      try {
        if (!this.client) await this.connect();
        else if (batch.length > 0) await this.send(this.client, batch);
        else await this.client.query('select 1');
        await sleep(BATCH_MS);
      } catch (error) {
        this.onError(new DatabaseUnreachable(error));
        void this.client?.end();
        this.client = null;
        await sleep(RECONNECT_AFTER_MS);
      }
    }
  }

  /** Until there is something to send, the connection fails, or it is time to test it. */
  private idle(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, PING_EVERY_MS);
      this.wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private async connect(): Promise<void> {
    const client = new pg.Client(connectionTo(this.url, ANSWER_WITHIN_MS));
    this.client = client;
    client.on('error', () => this.wake());
    // A message's pieces are sent in one transaction, so they arrive together and in order.
    let text = '';
    client.on('notification', ({ payload = '' }) => {
      const [, sender, piecesLeft, piece = ''] = /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
      if (sender === undefined || sender === this.serverId) return;
      text += piece;
      if (piecesLeft !== '0') return;
      this.deliver(text);
      text = '';
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}; set synchronous_commit = off`);
    await this.send(client, 'missed');
    this.bus.emit('missed');
  }

  private deliver(text: string): void {
    try {
      const message = JSON.parse(text) as Message;
      if (message === 'missed') this.bus.emit('missed');
      else this.bus.emit('relayed', message);
    } catch (error) {
      this.onError(error);
    }
  }

  private async send(client: pg.Client, message: Message): Promise<void> {
    const pieces = JSON.stringify(message).match(PIECES) ?? [];
    const payloads = pieces.map(
      (piece, index) => `${this.serverId} ${pieces.length - 1 - index} ${piece}`,
    );
    const notify = 'select pg_notify($1, payload) from unnest($2::text[]) payload';
    await client.query(notify, [CHANNEL, payloads]);
  }
}
