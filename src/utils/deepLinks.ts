export type DeepLink =
  { type: 'signIn' | 'invite'; token: string } | { type: 'conversation'; conversationId: string };

// React Native's URL class parses the host and path of http and https URLs only.
const TOKEN_LINK_PATTERN = /^lanebell:\/\/(sign-in|invite)\/?\?token=([\w-]{1,200})$/;
const CONVERSATION_LINK_PATTERN = /^lanebell:\/\/conversations\/([\da-f-]{36})$/;

/** Returns null for any other URL. The patterns are strict, because any app or web page can open a link. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, path, token] = TOKEN_LINK_PATTERN.exec(url) ?? [];
  if (token) return { type: path === 'invite' ? 'invite' : 'signIn', token };

  const [, conversationId] = CONVERSATION_LINK_PATTERN.exec(url) ?? [];
  return conversationId ? { type: 'conversation', conversationId } : null;
}
