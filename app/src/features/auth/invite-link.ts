export interface Invite {
  inviteCode: string;
  departmentId?: string;
}

export const inviteLink = (server: string, { inviteCode, departmentId }: Required<Invite>) =>
  `${server}/app/join?code=${inviteCode}&team=${departmentId}`;

/** The invite in a link, or `null` for any other text. */
export function readInviteLink(text: string | null): Invite | null {
  const [, inviteCode, departmentId] =
    /\/join\?code=(\w+)(?:&team=([\w-]+))?/.exec(text ?? '') ?? [];
  return inviteCode ? { inviteCode, departmentId } : null;
}
