import type { InputOf, ResponseOf, RouteKey, Routes } from '@pacemark/domain/contract/index';
import type { Readable } from 'node:stream';
import type { FastifyRequest } from 'fastify';
import type { AccountContext, Context } from '../core/context.ts';
import type { Services } from '../core/services.ts';

export interface PublicContext {
  services: Services;
  clientAddress: string;
}

/** An answer that is a file to save, never a page to show. */
export class Download {
  readonly fileName: string;
  readonly contentType: string;
  readonly content: string | Readable;

  constructor(fileName: string, contentType: string, content: string | Readable) {
    this.fileName = fileName;
    this.contentType = contentType;
    this.content = content;
  }
}

type ContextOf<Key extends RouteKey> = Routes[Key] extends { access: 'public' }
  ? PublicContext
  : Routes[Key] extends { access: 'account' }
    ? AccountContext
    : Context;

type Answer<Key extends RouteKey> = ResponseOf<Key> | Download;

export type Handler<Key extends RouteKey> = (
  ctx: ContextOf<Key>,
  input: InputOf<Key>,
) => Answer<Key> | Promise<Answer<Key>>;

/**
 * A member's write that first takes in a stream, outside any transaction so that a slow sender
 * holds no lock. `receive` returns what the transaction then does.
 */
export interface StreamingHandler<Key extends RouteKey> {
  receive(
    ctx: Context,
    request: FastifyRequest,
  ): Promise<{
    /** Stands for the stream's content when a repeated request is compared with the first. */
    fingerprint: string;
    write: (ctx: Context) => Promise<ResponseOf<Key>>;
    /** Runs last. `written` is false after a failure, and for a repeat that wrote nothing. */
    finish: (written: boolean) => Promise<void>;
  }>;
}

/** A GET runs as a read. Any other signed-in request runs as one transaction. */
export type Handlers = { [Key in RouteKey]?: Handler<Key> | StreamingHandler<Key> };
