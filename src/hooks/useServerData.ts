import { useEffect, useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import type { ServerEvent } from '../api/events';
import type { HttpClient } from '../api/httpClient';
import { createQueryStore, type QueryState } from '../store/queryStore';
import { ignoreError } from '../utils/ignoreError';
import { useServerFrame } from './useServerFrame';
import { useSession } from './useSession';

interface Options<Data> {
  /** Selects the events that make the data stale. */
  reloadOn?: (event: ServerEvent) => boolean;
  /** Keeps the last result for offline reading. `key` must identify the request's parameters. */
  cache?: { key: string; schema: z.ZodType<Data> };
}

/**
 * Loads data that only one screen needs, and reloads it after missed events. A new `load` or `cache.schema`
 * starts over, so define them outside the component or memoize them.
 */
export function useServerData<Data>(
  load: (http: HttpClient) => Promise<Data>,
  options: Options<Data> = {},
): QueryState<Data> {
  const { http, cache, dispatcher } = useSession();
  const { key: cacheKey, schema: cacheSchema } = options.cache ?? {};

  const store = useMemo(() => {
    const cachedData = cacheKey && cacheSchema ? cache.read(cacheKey, cacheSchema) : undefined;
    return createQueryStore(() => load(http), cachedData);
  }, [load, http, cache, cacheKey, cacheSchema]);
  const state = useStore(store);
  const { data, reload } = state;

  useEffect(() => {
    void reload();
    return dispatcher.subscribeToResync(() => void reload());
  }, [dispatcher, reload]);

  useEffect(() => {
    if (cacheKey && data !== undefined) cache.write(cacheKey, data).catch(ignoreError);
  }, [cache, cacheKey, data]);

  useServerFrame((frame) => {
    if ('id' in frame && options.reloadOn?.(frame)) void reload();
  });

  return state;
}
