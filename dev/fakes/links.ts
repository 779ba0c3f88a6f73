import type { LinkSource } from '../../src/platform/links';

/** Removes the fragment, so that a reload does not open the link again. */
function takeUrlFromFragment(): string {
  const url = location.hash.slice(1);
  history.replaceState(null, '', location.pathname + location.search);
  return url;
}

/** A browser cannot hand `lanebell://` to a page, so the preview takes links as `/#lanebell://…`. */
export const links: LinkSource = {
  getInitialUrl: () => Promise.resolve(takeUrlFromFragment() || null),
  subscribe(listener) {
    const handleHashChange = (): void => listener(takeUrlFromFragment());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};

/** The `lanebell://` link behind the first of the server's link pages that `text` mentions. */
export function extractAppLink(text: string): string {
  return `lanebell://${/\/open\/(\S+)/.exec(text)?.[1] ?? ''}`;
}
