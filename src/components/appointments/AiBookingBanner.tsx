import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Appointment } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import { formatMonthDay } from '../../utils/dates';
import { Banner } from '../ui';

/** Links an AI booking to the call in which it was made. */
export function AiBookingBanner({
  appointment: { call, createdAt },
}: {
  appointment: Appointment;
}): ReactElement {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { timezone } = useDealership();
  const action = call && {
    label: t('toConfirm.openCall'),
    onPress: () =>
      navigation.navigate('Conversation', { conversationId: call.conversationId, messageId: call.messageId }),
  };

  return (
    <Banner
      icon="creation"
      tone="primary"
      message={t('form.bookedByAi', { date: formatMonthDay(createdAt, timezone) })}
      action={action ?? undefined}
    />
  );
}
