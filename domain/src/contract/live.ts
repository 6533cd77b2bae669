/**
 * `GET /live` is a WebSocket. The client's first message is `{token}`; from then on the server
 * says when something that this person may see has changed, and the client reads it again.
 * Once `ready`, the client may send `{watching: [ids]}` to hear of those records ahead of a crowd.
 */
export interface LiveMessage {
  /** `ready` once the token is accepted: whatever happened before it was missed. */
  type: 'ready' | 'changed';
  /** The records that changed. Empty when there are too many, or none to name. */
  ids: string[];
  /** Whether it concerns this person's own plans, to-dos or membership. */
  personal: boolean;
  /**
   * Read the named records at once, and anything else at a random moment within this long. It
   * grows with the number of onlookers, so that they never all ask together.
   */
  withinMs: number;
}

/** The close code for a token that is, or has become, invalid. */
export const LIVE_SIGNED_OUT = 4401;
