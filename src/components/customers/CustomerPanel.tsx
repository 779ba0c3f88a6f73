import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../hooks/useCustomer';
import { useIsManager } from '../../hooks/useSession';
import { OfflineBanner } from '../common/OfflineBanner';
import { ErrorState, Sheet, SkeletonList } from '../ui';
import { ContactSection, PANEL_AVATAR_SIZE } from './ContactSection';
import { ConversationsSection } from './ConversationsSection';
import { DeleteCustomerButton } from './DeleteCustomerButton';
import { RepairOrdersSection } from './RepairOrdersSection';
import { UpcomingAppointmentsSection } from './UpcomingAppointmentsSection';
import { VehiclesSection } from './VehiclesSection';

interface ContentProps {
  customerId: string;
  /** The conversation under the panel, which is left out of the customer's other conversations. */
  currentConversationId?: string;
  onClose: () => void;
}

export function CustomerPanel({ isOpen, ...contentProps }: ContentProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose} isFullHeight>
      <PanelContent {...contentProps} />
    </Sheet>
  );
}

function PanelContent({ customerId, currentConversationId, onClose }: ContentProps): ReactElement {
  const { t } = useTranslation('customers');
  const isManager = useIsManager();
  const { customer, error, reload } = useCustomer(customerId);

  if (!customer && error) {
    return <ErrorState message={t('panel.loadFailed')} error={error} onRetry={() => void reload()} />;
  }
  if (!customer) {
    return (
      <>
        <SkeletonList rowCount={1} leadingSize={PANEL_AVATAR_SIZE} />
        <SkeletonList rowCount={2} />
        <SkeletonList rowCount={3} />
      </>
    );
  }

  return (
    <>
      <OfflineBanner message={t('panel.offline')} />
      <ContactSection customer={customer} onChange={reload} />
      <VehiclesSection customer={customer} onChange={reload} />
      <UpcomingAppointmentsSection customerId={customerId} />
      <RepairOrdersSection customer={customer} />
      <ConversationsSection
        customerId={customerId}
        currentConversationId={currentConversationId}
        onOpen={onClose}
      />
      {isManager && <DeleteCustomerButton customerId={customerId} onDeleted={onClose} />}
    </>
  );
}
