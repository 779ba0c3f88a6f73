import type { ServiceContext } from '../context.ts';

/** Mail clients do not open an app's URL scheme, so an email links to a web page that does. */
export function buildWebLink(context: ServiceContext, appPath: string): string {
  return `${context.config.publicUrl}/open/${appPath}`;
}
