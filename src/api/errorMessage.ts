import { i18n, NAMESPACES } from '../i18n';
import { isClientError, RequestError } from './requestError';

/**
 * Text to show for a failure. A feature translates a server error code by adding `errors.<code>` to its
 * own namespace; an untranslated 4xx error shows the server's message.
 */
export function getErrorMessage(error: unknown): string {
  const defaultValue = isClientError(error) ? error.message : i18n.t('errors:errors.unexpected');
  if (!(error instanceof RequestError)) return defaultValue;
  return i18n.t(`errors.${error.code}`, { ns: NAMESPACES, defaultValue });
}
