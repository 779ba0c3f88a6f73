import { ChatSession } from './chatSession.ts';
import { createChatView } from './chatView.ts';
import { createElement, createIcon } from './dom.ts';
import { createPanelHeader } from './panelHeader.ts';
import { createStartForm } from './startForm.ts';
import type { WidgetContext } from './widgetContext.ts';

/** Matches the breakpoint in widget.css below which the panel fills the screen. */
const FULL_SCREEN_QUERY = '(max-width: 480px), (max-height: 480px)';
/** An open panel reopens after a reload or a navigation, but not on a later visit. */
const PANEL_RESTORE_WINDOW_MS = 30 * 60_000;

/** Renders the launcher and its panel into `root`, and switches between the panel's views. */
export function createWidget(root: ShadowRoot, context: WidgetContext): void {
  const { api, store, text } = context;
  const badge = createElement('span', { class: 'badge' });
  const launcher = createElement(
    'button',
    { class: 'launcher', 'aria-haspopup': 'dialog' },
    createIcon('chat'),
    text.openChat,
    badge,
  );
  const header = createElement('div');
  const content = createElement('div', { class: 'content' });
  const panel = createElement(
    'dialog',
    { class: 'panel', 'aria-label': context.profile.dealershipName },
    header,
    content,
  );
  let session: ChatSession | undefined;
  let renderedView: string | undefined;

  function renderView(): void {
    if (renderedView === store.state.view) return;
    renderedView = store.state.view;
    session?.stop();
    session = renderedView === 'chat' ? new ChatSession(api, store) : undefined;

    if (session) {
      content.replaceChildren(...createChatView(context, session));
      session.addEventListener('change', updateBadge);
      session.addEventListener('expire', showStartForm);
      session.start();
    } else if (renderedView === 'textConfirmation') {
      content.replaceChildren(createTextConfirmation(context, showStartForm));
    } else {
      content.replaceChildren(createStartForm(context, renderView));
    }
    if (panel.open) content.querySelector<HTMLElement>('[autofocus]')?.focus();
  }

  function showStartForm(): void {
    const { unsentMessages, draft } = store.state;
    const unsentText = [...unsentMessages.map(({ body }) => body), draft].join('\n').trim();
    store.updateState({ view: 'form', draft: unsentText, unsentMessages: [], lastReadSequence: 0 });
    renderView();
  }

  function updateBadge(): void {
    const messages = session?.messages ?? [];
    const lastMessage = messages.at(-1);
    if (panel.open && lastMessage) store.updateState({ lastReadSequence: lastMessage.sequence });
    const unreadCount = messages.filter(
      (message) => !message.isFromVisitor && message.sequence > store.state.lastReadSequence,
    ).length;
    badge.textContent = unreadCount > 0 ? String(unreadCount) : '';
    launcher.setAttribute('aria-label', unreadCount > 0 ? text.unreadReplies(unreadCount) : text.openChat);
  }

  function renderHeader(profile = context.profile): void {
    header.replaceChildren(...createPanelHeader({ ...context, profile }, () => panel.close()));
  }

  function openPanel(): void {
    store.updateState({ panelOpenedAtMs: Date.now() });
    renderView();
    // Only a panel that covers the page is modal; beside a small one the page stays usable.
    if (matchMedia(FULL_SCREEN_QUERY).matches) panel.showModal();
    else panel.show();
    launcher.hidden = true;
    updateBadge();
  }

  launcher.addEventListener('click', () => {
    openPanel();
    // The dealership may have opened or closed since the page loaded. On failure the last known state stays.
    api.getProfile().then(renderHeader, () => undefined);
  });
  panel.addEventListener('keydown', (event) => {
    // Otherwise the page's keyboard shortcuts would fire while the visitor types.
    event.stopPropagation();
    if (event.key === 'Escape') panel.close();
  });
  panel.addEventListener('close', () => {
    store.updateState({ panelOpenedAtMs: 0 });
    launcher.hidden = false;
    launcher.focus();
  });
  trackVisualViewport(panel);

  root.append(createElement('div', { class: 'widget', lang: context.language, dir: 'ltr' }, launcher, panel));
  renderHeader();
  renderView();
  if (Date.now() - store.state.panelOpenedAtMs < PANEL_RESTORE_WINDOW_MS) openPanel();
}

/** A phone's keyboard shrinks only the visual viewport, so the full-screen panel is sized from that. */
function trackVisualViewport(panel: HTMLElement): void {
  const viewport = window.visualViewport;
  for (const eventName of ['resize', 'scroll']) {
    viewport?.addEventListener(eventName, () => {
      const isZoomed = viewport.scale > 1;
      panel.style.setProperty('--viewport-height', isZoomed ? '100%' : `${viewport.height}px`);
      panel.style.setProperty('--viewport-top', isZoomed ? '0' : `${viewport.offsetTop}px`);
    });
  }
}

function createTextConfirmation({ store, text }: WidgetContext, onStartOver: () => void): HTMLElement {
  const button = createElement('button', { class: 'button secondary' }, text.startOver);
  button.addEventListener('click', onStartOver);
  return createElement(
    'div',
    { class: 'confirmation' },
    createElement('span', { class: 'tile' }, createIcon('check')),
    createElement('h3', { tabindex: '-1', autofocus: '' }, text.textConfirmationTitle),
    createElement('p', {}, text.textConfirmation(store.state.phone)),
    button,
  );
}
