import type { ChatProfile } from '../src/schemas/webChat.ts';
import type { ChatApi } from './chatApi.ts';
import type { Language, Translations } from './translations.ts';
import type { VisitorStore } from './visitorStore.ts';

/** The server's limit on a message, as the value of a `maxlength` attribute. */
export const MAX_MESSAGE_LENGTH = '1600';

export interface WidgetContext {
  api: ChatApi;
  store: VisitorStore;
  profile: ChatProfile;
  language: Language;
  text: Translations;
}
