import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDealership } from '../../hooks/useSession';
import { formatTime } from '../../utils/dates';
import { Icon, ListItem } from '../ui';
import { formatTimeLabel } from './formatTimeLabel';

interface Props {
  date: string;
  /** Empty until chosen. */
  start: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** Shows a stored appointment's time, and expands the slot grid that changes it. */
export function TimeField({ date, start, isExpanded, onPress }: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const { timezone } = useDealership();

  return (
    <ListItem
      icon="clock-outline"
      tone="success"
      title={start ? formatTime(start, timezone) : t('form.chooseTime')}
      subtitle={formatTimeLabel(date, timezone)}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
