import { NoContentSchema, type HttpClient } from './httpClient';

export function checkServerHealth(http: HttpClient): Promise<boolean> {
  return http.get('/health', NoContentSchema).then(
    () => true,
    () => false,
  );
}
