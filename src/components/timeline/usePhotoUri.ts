import { useCallback } from 'react';
import type { HttpClient } from '../../api/httpClient';
import { downloadMedia } from '../../api/media';
import { useServerData } from '../../hooks/useServerData';
import { usePlatform } from '../../platform';
import type { QueryState } from '../../store/queryStore';

/** Resolves a server path, or the local URI of an unsent photo, to a URI that an `Image` can show. */
export function usePhotoUri(url: string): QueryState<string> {
  const platform = usePlatform();
  const loadUri = useCallback(
    async (http: HttpClient) =>
      url.startsWith('/') ? downloadMedia(http, platform, { url, fileName: 'photo.jpg' }) : url,
    [platform, url],
  );
  return useServerData(loadUri);
}
