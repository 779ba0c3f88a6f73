import type { Channel } from '../../api/generated';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const CHANNEL_BADGES: Record<Channel, { icon: IconName; tone: Tone }> = {
  call: { icon: 'phone', tone: 'success' },
  sms: { icon: 'message-text', tone: 'primary' },
  email: { icon: 'email', tone: 'info' },
  webchat: { icon: 'forum', tone: 'warning' },
};
