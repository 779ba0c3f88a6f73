import type { ChatMessage } from '../src/schemas/webChat.ts';
import type { ChatSession } from './chatSession.ts';
import { createElement, createIcon } from './dom.ts';
import { MAX_MESSAGE_LENGTH, type WidgetContext } from './widgetContext.ts';

/** Excludes trailing punctuation, which belongs to the sentence. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'])/;

/** Returns the timeline and the composer of a live chat. */
export function createChatView(context: WidgetContext, session: ChatSession): HTMLElement[] {
  const { store, text } = context;
  const messageLog = createElement('div', { role: 'log' });
  const unsentList = createElement('div');
  const status = createElement('p', { class: 'chat-status', role: 'status' });
  const retryButton = createElement('button', { class: 'retry' }, text.retry);
  const timeline = createElement(
    'div',
    { class: 'timeline', tabindex: '0' },
    createElement('div', {}, messageLog, unsentList, retryButton, status),
  );

  retryButton.addEventListener('click', () => void session.flushUnsentMessages());
  session.addEventListener('change', () => {
    // Only new messages are added, so that a screen reader announces each one once.
    const newMessages = session.messages.slice(messageLog.childElementCount);
    messageLog.append(...newMessages.map((message) => createStoredBubble(context, message)));

    const unsentClass = session.hasSendFailed ? 'own failed' : 'own unsent';
    unsentList.replaceChildren(
      ...store.state.unsentMessages.map(({ body }) => createBubble(unsentClass, body)),
    );
    retryButton.hidden = !session.hasSendFailed || store.state.unsentMessages.length === 0;

    const statusText = getStatusText(context, session);
    if (status.textContent !== statusText) status.textContent = statusText;
  });

  const composer = createComposer(context, (body) => {
    session.sendMessage(body);
    // The timeline is a reversed flex column, in which offset 0 is the newest message.
    timeline.scrollTop = 0;
  });
  return [timeline, composer];
}

function getStatusText({ text }: WidgetContext, { isReconnecting, messages }: ChatSession): string {
  if (isReconnecting) return text.reconnecting;
  return messages.length > 0 && messages.every((message) => message.isFromVisitor) ? text.awaitingReply : '';
}

function createStoredBubble({ profile, text }: WidgetContext, message: ChatMessage): HTMLElement {
  const createdAt = new Date(message.createdAt);
  const isToday = createdAt.toDateString() === new Date().toDateString();
  const time = createdAt.toLocaleString(text.locale, {
    dateStyle: isToday ? undefined : 'medium',
    timeStyle: 'short',
  });
  const authorName = message.isFromVisitor ? text.you : (message.authorName ?? profile.dealershipName);
  return createBubble(message.isFromVisitor ? 'own' : 'reply', message.body, `${authorName} · ${time}`);
}

function createBubble(className: string, body: string, caption?: string): HTMLElement {
  return createElement(
    'div',
    { class: `message ${className}` },
    createElement('p', { dir: 'auto' }, ...linkUrls(body)),
    caption !== undefined && createElement('small', {}, caption),
  );
}

function linkUrls(body: string): (Node | string)[] {
  // `split` puts what the pattern captures at the odd indexes.
  return body
    .split(URL_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? part : createElement('a', { href: part, target: '_blank', rel: 'noreferrer' }, part),
    );
}

function createComposer({ store, text }: WidgetContext, onSend: (body: string) => void): HTMLElement {
  const input = createElement('textarea', {
    rows: '1',
    maxlength: MAX_MESSAGE_LENGTH,
    placeholder: text.composerPlaceholder,
    enterkeyhint: 'send',
    autofocus: '',
    'aria-label': text.message,
  });
  const sendButton = createElement(
    'button',
    { class: 'icon-button', 'aria-label': text.send },
    createIcon('send'),
  );
  const form = createElement('form', { class: 'composer' }, input, sendButton);

  input.value = store.state.draft;
  input.addEventListener('input', () => store.updateState({ draft: input.value }));
  input.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
    event.preventDefault();
    form.requestSubmit();
  });
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const body = input.value.trim();
    if (body !== '') onSend(body);
    input.value = '';
    input.focus();
  });
  return form;
}
