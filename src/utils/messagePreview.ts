import type { MessagePreview } from '../api/generated';
import { i18n } from '../i18n';

/** `staffName` names the message's author when that is a staff member. */
export function formatPreview(message: MessagePreview, staffName?: string): string {
  const snippet = message.snippet.replace(/\s+/g, ' ').trim();
  if (message.isMissedCall) return i18n.t('inbox:preview.missedCall');
  if (message.kind === 'call') return snippet || i18n.t(`inbox:preview.call.${message.direction}`);

  const text = snippet || i18n.t('inbox:preview.attachments', { count: message.mediaCount });
  const prefix = getPreviewPrefix(message, staffName);
  return prefix ? `${prefix}: ${text}` : text;
}

function getPreviewPrefix(message: MessagePreview, staffName: string | undefined): string | undefined {
  if (message.hasFailed) return i18n.t('inbox:preview.failed');
  if (message.kind === 'note') return i18n.t('inbox:fields.note');
  return message.authorType === 'ai' ? i18n.t('inbox:preview.ai') : staffName;
}
