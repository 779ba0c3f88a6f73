import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CustomerDetails } from '../../store/customerStore';
import { spacing } from '../../theme';
import { Button, ListCard, Section } from '../ui';
import { EmptySectionCard } from './EmptySectionCard';
import { RepairOrderItem } from './RepairOrderItem';

const INITIAL_ORDER_COUNT = 5;
const ORDER_COUNT_STEP = 20;

export function RepairOrdersSection({ customer }: { customer: CustomerDetails }): ReactElement {
  const { t } = useTranslation('customers');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ORDER_COUNT);
  const { repairOrders, vehicles } = customer;

  return (
    <Section title={t('panel.repairOrders')}>
      {repairOrders.length === 0 ? (
        <EmptySectionCard icon="wrench-outline" message={t('panel.noRepairOrders')} />
      ) : (
        <ListCard dividerInset={spacing.row}>
          {repairOrders.slice(0, visibleCount).map((order) => (
            <RepairOrderItem
              key={order.id}
              order={order}
              vehicle={vehicles.find(({ id }) => id === order.vehicleId)}
            />
          ))}
          {repairOrders.length > visibleCount && (
            <Button
              variant="plain"
              label={t('order.showOlder')}
              onPress={() => setVisibleCount(visibleCount + ORDER_COUNT_STEP)}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
