import type { NotificationCenter, NotificationTarget } from '../../src/platform/notifications';
import { createBufferedEmitter } from '../../src/utils/bufferedEmitter';
import './notificationBanner.css';

const BANNER_DURATION_MS = 6000;

/** Shows the newest notification as a banner above the app. */
export function createNotificationCenter(topInset: number): NotificationCenter {
  const presses = createBufferedEmitter<NotificationTarget>();

  function removeBanner(selector = ''): Promise<void> {
    return Promise.resolve(document.querySelector(`.notification-banner${selector}`)?.remove());
  }

  return {
    async displayNotification(target, { title, body, isSilent }) {
      await removeBanner();
      const banner = Object.assign(document.createElement('a'), {
        className: 'notification-banner',
        href: '',
      });
      // CSS renders these attributes, so a browser test that looks for text in the app never finds it here.
      Object.assign(banner.dataset, { title, body, silent: isSilent, conversation: target.conversationId });
      banner.addEventListener('click', (event) => {
        event.preventDefault();
        banner.remove();
        presses.emit(target);
      });
      banner.style.top = `${topInset}px`;
      document.body.append(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
      return true;
    },
    cancelNotification: (conversationId) => removeBanner(`[data-conversation="${conversationId}"]`),
    cancelAllNotifications: () => removeBanner(),
    subscribeToPresses: presses.subscribe,
    startBackgroundService: () => () => {},
  };
}
