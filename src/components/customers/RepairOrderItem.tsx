import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RepairOrder, Vehicle } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import { createThemedStyles } from '../../theme';
import { formatDate, formatRelativeDay, formatTime } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { formatShortVehicleName } from '../../utils/vehicles';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { Icon, PressableScale, Tag, Text, useIsLargeText } from '../ui';

interface Props {
  order: RepairOrder;
  vehicle: Vehicle | undefined;
}

/** Expands to the order's lines. An open order starts expanded. */
export function RepairOrderItem({ order, vehicle }: Props): ReactElement {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowRow = useIsNarrowRow();
  const isOpen = order.status === 'open';
  const [isExpanded, setIsExpanded] = useState(isOpen);

  const statusLabel = isOpen ? t(order.isReady ? 'order.ready' : 'order.open') : null;
  const detail = isExpanded ? vehicle && formatShortVehicleName(vehicle) : order.lines[0]?.description;
  const subtitle = [formatDate(order.openedAt), detail].filter(Boolean).join(isNarrowRow ? '\n' : ' · ');
  const total = formatCents(order.totalCents);
  const totalText = <Text variant="headline">{total}</Text>;

  return (
    <View>
      <PressableScale
        aria-label={[order.roNumber, statusLabel, subtitle, total].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <View style={styles.description}>
          <View style={styles.titleRow}>
            <Text variant="headline" weight="medium">
              {order.roNumber}
            </Text>
            {statusLabel && <Tag label={statusLabel} tone={order.isReady ? 'success' : 'info'} />}
          </View>
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
          {isLargeText && totalText}
        </View>
        {!isLargeText && totalText}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </PressableScale>
      {isExpanded && <OrderLines order={order} />}
    </View>
  );
}

function OrderLines({ order }: { order: RepairOrder }): ReactElement {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { timezone } = useDealership();
  const { lines, status, sourceStatus, promisedAt, closedAt } = order;

  const promise =
    promisedAt &&
    t('order.promised', {
      day: formatRelativeDay(promisedAt, timezone),
      time: formatTime(promisedAt, timezone),
    });
  const footnote =
    status === 'open'
      ? [sourceStatus, promise].filter(Boolean).join(' · ')
      : closedAt && t('order.closed', { date: formatDate(closedAt) });

  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <View key={index} accessible style={!isLargeText && styles.line}>
          <Text variant="small" style={!isLargeText && styles.description}>
            {line.description}
          </Text>
          <Text variant="small">{formatCents(line.amountCents)}</Text>
        </View>
      ))}
      {lines.length === 0 && <Text variant="small">{t('order.noLines')}</Text>}
      {!!footnote && (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  description: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  lines: {
    gap: spacing.xs,
    marginHorizontal: spacing.row,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  line: { flexDirection: 'row', gap: spacing.md },
}));
