// `fetch` takes over twice the CPU time per request, and an AI call makes several for each turn.
import { request } from 'undici';

/** A self-hosted speech engine. */
export interface SpeechEndpoint {
  url: string;
  apiKey?: string;
  /** Limit for the whole request, response body included. */
  timeoutMs: number;
}

interface EndpointRequest {
  contentType: string;
  body: Buffer | string;
  signal?: AbortSignal;
}

/** Returns the response body. Errors omit both bodies, which can hold a caller's words. */
export async function postToEndpoint(
  { url, apiKey, timeoutMs }: SpeechEndpoint,
  { contentType, body, signal }: EndpointRequest,
): Promise<Buffer> {
  const timeoutController = new AbortController();
  const timeout = setTimeout(
    () => timeoutController.abort(new Error(`POST ${url} timed out after ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await request(url, {
      method: 'POST',
      headers: { 'content-type': contentType, authorization: apiKey ? `Bearer ${apiKey}` : undefined },
      body,
      signal: signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    });
    const responseBody = Buffer.from(await response.body.arrayBuffer());
    if (response.statusCode !== 200) throw new Error(`POST ${url} returned status ${response.statusCode}`);
    return responseBody;
  } finally {
    clearTimeout(timeout);
  }
}
