import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../platform';
import { parseDeepLink, type DeepLink } from '../utils/deepLinks';
import { ignoreError } from '../utils/ignoreError';

export interface PendingLink {
  link: DeepLink | null;
  clearLink: () => void;
}

/** Holds the latest deep link until a navigator opens it, which may be after a sign-in or an unlock. */
export function usePendingLink(): PendingLink {
  const { links } = usePlatform();
  const [link, setLink] = useState<DeepLink | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url) setLink(parseDeepLink(url));
    }
    links.getInitialUrl().then(handleUrl, ignoreError);
    return links.subscribe(handleUrl);
  }, [links]);

  return { link, clearLink: useCallback(() => setLink(null), []) };
}
