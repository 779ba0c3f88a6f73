/** A self-hosted speech engine. */
export interface SpeechEndpoint {
  url: string;
  apiKey?: string;
  /** Limit for the whole request, response body included. */
  timeoutMs: number;
}

/** Posts `body` and returns the response body. Errors omit both bodies, which can hold a caller's words. */
export async function postToEndpoint(
  { url, apiKey, timeoutMs }: SpeechEndpoint,
  body: FormData | Blob,
  signal?: AbortSignal,
): Promise<Buffer> {
  const timeoutController = new AbortController();
  const timeout = setTimeout(
    () => timeoutController.abort(new Error(`POST ${url} timed out after ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: apiKey ? { authorization: `Bearer ${apiKey}` } : {},
      body,
      signal: signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    });
    const responseBody = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
    return responseBody;
  } finally {
    clearTimeout(timeout);
  }
}
