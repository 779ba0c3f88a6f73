import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InsightFigure, Insights } from '../../api/generated';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { sizes } from '../../theme';
import { Avatar, ListCard, ListItem, Section, useIsLargeText } from '../ui';
import { formatWait } from './formatFigures';

interface Props extends Pick<Insights, 'waiting' | 'staffReplies'> {
  onOpenFigure: (figure: InsightFigure, staffId?: string) => void;
}

/** `nowMs` advances once a minute, so a shorter wait cannot be measured. */
const MIN_WAIT_SEC = 60;

export function TeamFigures({ waiting, staffReplies, onOpenFigure }: Props): ReactElement {
  const { t } = useTranslation('insights');
  const nowMs = useCurrentMinute();
  const isLargeText = useIsLargeText();

  return (
    <>
      <ListCard>
        {waiting.longestSince ? (
          <ListItem
            icon="alert-circle-outline"
            tone="warning"
            title={t('waiting', { count: waiting.count })}
            subtitle={t('longestWait', {
              wait: formatWait(Math.max(MIN_WAIT_SEC, (nowMs - Date.parse(waiting.longestSince)) / 1000)),
            })}
            onPress={() => onOpenFigure('waiting')}
          />
        ) : (
          <ListItem icon="check-circle-outline" tone="success" title={t('nobodyWaiting')} />
        )}
      </ListCard>
      {staffReplies && (
        <Section title={t('team.title')} footnote={t('team.footnote')}>
          <ListCard>
            {staffReplies.map(({ id, name, replyCount, medianFirstReplySec }) => (
              <ListItem
                key={id}
                leading={!isLargeText && <Avatar name={name} size={sizes.iconTile} />}
                title={name}
                subtitle={t('team.replies', { count: replyCount })}
                value={medianFirstReplySec === null ? undefined : formatWait(medianFirstReplySec)}
                onPress={replyCount > 0 ? () => onOpenFigure('replies', id) : undefined}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
