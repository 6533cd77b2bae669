// Statuses for (no token, applicant, member, other team's leader, other organisation).
export const ANYONE = [200, 200, 200, 200, 200];
export const SIGNED_IN = [401, 200, 200, 200, 200];
/** Each organisation gets its own. */
export const ANY_MEMBER = [401, 403, 200, 200, 200];
export const THIS_ORGANISATION = [401, 403, 200, 200, 404];
export const NORTH_ONLY = [401, 403, 200, 403, 404];
export const NONE_OF_THEM = [401, 403, 403, 403, 404];
/** The stranger owns an organisation, and acts on that one. */
export const OWNERS_ONLY = [401, 403, 403, 403, 200];

/**
 * `request` gives `[url, body?, headers?]` for the scene, and may first make the records that it
 * needs. The same request is then sent by each caller.
 */
export const row = (expect: number[], request: (scene: any) => any) => ({ expect, request });
