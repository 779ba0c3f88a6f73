import { useCallback, useEffect, useState } from 'react';
import type { CustomerSearchResult } from '../api/generated';
import type { HttpClient } from '../api/httpClient';
import { searchCustomers } from '../api/inbox';
import { TYPING_DELAY_MS } from '../store/inboxStore';
import type { QueryState } from '../store/queryStore';
import { useServerData } from './useServerData';

/** Searches as the user types. The previous results stay available until the next ones arrive. */
export function useCustomerSearch(query: string): QueryState<CustomerSearchResult[]> {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const search = useServerData(
    useCallback((http: HttpClient) => searchCustomers(http, debouncedQuery), [debouncedQuery]),
  );
  const [latestData, setLatestData] = useState(search.data);
  if (search.data && search.data !== latestData) setLatestData(search.data);

  return { ...search, data: latestData, isLoading: search.isLoading || query !== debouncedQuery };
}
