import { createElement, createIcon } from './dom.ts';
import type { WidgetContext } from './widgetContext.ts';

/** Returns the title bar and, outside business hours, the notice below it. */
export function createPanelHeader(context: WidgetContext, onClose: () => void): HTMLElement[] {
  const { profile, text } = context;
  const closeButton = createElement(
    'button',
    { class: 'icon-button', 'aria-label': text.closeChat },
    createIcon('close'),
  );
  closeButton.addEventListener('click', onClose);

  const titleBar = createElement(
    'div',
    { class: 'title-bar' },
    createElement('span', { class: 'tile' }, createIcon('bell')),
    createElement(
      'div',
      { class: 'title' },
      createElement('h2', {}, profile.dealershipName),
      createElement(
        'p',
        { class: profile.isOpen ? 'hours open' : 'hours' },
        profile.isOpen ? text.open : text.closed,
      ),
    ),
    createElement(
      'a',
      { class: 'icon-button', href: `tel:${profile.dealershipNumber}`, 'aria-label': text.callUs },
      createIcon('phone'),
    ),
    closeButton,
  );
  if (profile.isOpen) return [titleBar];
  return [titleBar, createElement('p', { class: 'notice' }, createIcon('clock'), getClosedNotice(context))];
}

function getClosedNotice({ profile, text }: WidgetContext): string {
  if (!profile.nextOpenAt) return text.closedNotice;
  const nextOpenAt = new Date(profile.nextOpenAt);
  return text.closedUntil(
    nextOpenAt.toLocaleDateString(text.locale, { weekday: 'long' }),
    nextOpenAt.toLocaleTimeString(text.locale, { hour: 'numeric', minute: '2-digit' }),
  );
}
