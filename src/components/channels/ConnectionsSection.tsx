import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelOverview, ConnectionStatus } from '../../api/generated';
import type { Tone } from '../../theme';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { CHANNEL_BADGES } from '../inbox/channelBadges';
import { ListCard, Section } from '../ui';
import { StatusRow } from './StatusRow';

const CONNECTIONS = [
  { name: 'calls', ...CHANNEL_BADGES.call },
  { name: 'texts', ...CHANNEL_BADGES.sms },
  { name: 'photos', icon: 'image', tone: 'primary' },
  { name: 'email', ...CHANNEL_BADGES.email },
  { name: 'chat', ...CHANNEL_BADGES.webchat },
] as const;

const STATUS_TONES: Record<ConnectionStatus, Tone> = {
  connected: 'success',
  connecting: 'warning',
  disconnected: 'danger',
  notConfigured: 'neutral',
};

export function ConnectionsSection({ overview }: { overview: ChannelOverview }): ReactElement {
  const { t } = useTranslation('channels');
  // A manager turns chat on from this screen; the other channels are configured on the server.
  const needsOperator = CONNECTIONS.some(
    ({ name }) => name !== 'chat' && overview[name].status !== 'connected',
  );

  function getDetail(name: (typeof CONNECTIONS)[number]['name']): string {
    const connection = overview[name];
    if (connection.status !== 'connected') return t(`connections.${name}.unavailable`);
    const lastReceivedAt = 'lastReceivedAt' in connection ? connection.lastReceivedAt : null;
    if (!lastReceivedAt) return t(`connections.${name}.ready`);
    return t('connections.lastReceived', {
      day: formatRelativeDay(lastReceivedAt),
      time: formatTime(lastReceivedAt),
    });
  }

  return (
    <Section
      title={t('connections.title')}
      footnote={needsOperator ? t('connections.askOperator') : undefined}
    >
      <ListCard>
        {CONNECTIONS.map(({ name, icon, tone }) => (
          <StatusRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`connections.${name}.title`)}
            detail={getDetail(name)}
            statusLabel={t(`connections.status.${overview[name].status}`)}
            statusTone={STATUS_TONES[overview[name].status]}
          />
        ))}
      </ListCard>
    </Section>
  );
}
