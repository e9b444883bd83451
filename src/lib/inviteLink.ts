export function createInviteLink(code: string): string {
  return `hereabouts://join/${code}`;
}

/** Returns the invite code of the first invite link in `text`, or null. */
export function parseInviteLink(text: string): string | null {
  return /\/join\/([\w-]+)/.exec(text)?.[1] ?? null;
}
