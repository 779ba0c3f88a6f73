import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/generated';
import { useSavedReplies } from '../../hooks/useSavedReplies';
import { useDealership, useIsManager, useProfile } from '../../hooks/useSession';
import { getFirstName } from '../../utils/names';
import { fillSavedReply } from '../../utils/savedReplyFields';
import { formatShortVehicleName } from '../../utils/vehicles';
import { EmptyState, ErrorState, ListCard, ListItem, Section, Sheet, SkeletonList } from '../ui';

interface Props {
  conversation: Conversation;
  canReply: boolean;
  isOpen: boolean;
  onClose: () => void;
  onStartNote: () => void;
  onSelectReply: (text: string) => void;
}

/** The sheet behind the composer's "+" button: a team note, and the saved replies filled in for this customer. */
export function ComposerMenu({
  conversation,
  canReply,
  isOpen,
  onClose,
  onStartNote,
  onSelectReply,
}: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const isManager = useIsManager();
  const dealership = useDealership();
  const { data: savedReplies, error, reload } = useSavedReplies();
  const { name, vehicle } = conversation.customer;
  const fieldValues = {
    customer: getFirstName(name ?? ''),
    vehicle: vehicle
      ? formatShortVehicleName(vehicle)
      : t('savedReplies.unknownVehicle', { lng: dealership.language }),
    staff: getFirstName(useProfile().name),
    dealership: dealership.name,
  };

  function renderSavedReplies(): ReactElement {
    if (!savedReplies) {
      return error ? (
        <ErrorState message={t('savedReplies.loadFailed')} error={error} onRetry={() => void reload()} />
      ) : (
        <SkeletonList rowCount={3} />
      );
    }
    if (savedReplies.length === 0) {
      return (
        <EmptyState
          tiles={[{ icon: 'text-box-outline', tone: 'primary' }]}
          message={t('savedReplies.empty')}
          detail={t(isManager ? 'savedReplies.managerHint' : 'savedReplies.advisorHint')}
        />
      );
    }
    return (
      <ListCard>
        {savedReplies.map(({ id, title, body }) => {
          const text = fillSavedReply(body, fieldValues);
          return (
            <ListItem
              key={id}
              icon="text-box-outline"
              title={title}
              subtitle={text}
              hasChevron={false}
              onPress={() => onSelectReply(text)}
            />
          );
        })}
      </ListCard>
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('composer.menuTitle')}>
      <ListCard>
        <ListItem
          icon="lock-outline"
          tone="warning"
          title={t('note.start')}
          subtitle={t('note.hint')}
          hasChevron={false}
          onPress={onStartNote}
        />
      </ListCard>
      {canReply && <Section title={t('savedReplies.title')}>{renderSavedReplies()}</Section>}
    </Sheet>
  );
}
