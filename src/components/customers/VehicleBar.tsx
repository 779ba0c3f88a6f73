import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Conversation } from '../../api/generated';
import { contentColumn, createThemedStyles } from '../../theme';
import { formatMileage, formatShortVehicleName } from '../../utils/vehicles';
import { Icon, PressableScale, Tag, Text } from '../ui';
import { CustomerPanel } from './CustomerPanel';

/** Shows the customer's vehicle and open repair order under a conversation's header, and opens the panel. */
export function VehicleBar({ conversation }: { conversation: Conversation }): ReactElement | null {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const { vehicle, openRepairOrder, isDeleted } = conversation.customer;
  if (isDeleted) return null;

  const vehicleName = vehicle ? formatShortVehicleName(vehicle) : t('bar.noVehicle');
  const orderLabel = openRepairOrder && t('bar.openOrder', { roNumber: openRepairOrder.roNumber });
  const mileage = vehicle && vehicle.mileage !== null ? formatMileage(vehicle.mileage) : null;

  return (
    <View style={styles.bar}>
      <PressableScale
        aria-label={[t('bar.openPanel'), vehicleName, orderLabel ?? mileage].filter(Boolean).join(', ')}
        onPress={() => setIsPanelOpen(true)}
        style={styles.button}
      >
        <Icon name="car-side" size={18} />
        <View style={styles.summary}>
          <Text
            variant="small"
            weight={vehicle ? 'semibold' : 'regular'}
            color={vehicle ? 'text' : 'textMuted'}
            numberOfLines={1}
          >
            {vehicleName}
          </Text>
          {orderLabel && <Tag label={orderLabel} tone="info" />}
          {!orderLabel && mileage && (
            <Text variant="small" color="textMuted">
              {mileage}
            </Text>
          )}
        </View>
        <View style={styles.link}>
          <Text variant="footnote" weight="semibold" color="primary">
            {t('bar.customer')}
          </Text>
          <Icon name="chevron-right" size={16} color="primary" />
        </View>
      </PressableScale>
      <CustomerPanel
        customerId={conversation.customerId}
        currentConversationId={conversation.id}
        isOpen={isPanelOpen}
        onClose={() => setIsPanelOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  button: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center' },
}));
