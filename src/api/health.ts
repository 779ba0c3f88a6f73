import { zNoContent, type HttpClient } from './httpClient';

export function checkServerHealth(http: HttpClient): Promise<boolean> {
  return http.get('/health', zNoContent).then(
    () => true,
    () => false,
  );
}
