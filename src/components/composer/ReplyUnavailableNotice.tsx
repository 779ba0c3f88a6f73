import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../api/generated';
import { CallBackButton } from '../calls/CallBackButton';
import { Banner } from '../ui';

interface Props {
  conversation: Conversation;
}

export function ReplyUnavailableNotice({ conversation }: Props): ReactElement {
  const { t } = useTranslation('conversation');

  if (conversation.replyKind === null) {
    const message = t(
      conversation.customer.isDeleted ? 'composer.customerDeleted' : 'errors.no_reply_address',
    );
    return <Banner icon="message-off-outline" tone="neutral" message={message} />;
  }

  return (
    <>
      <Banner icon="message-off-outline" message={t('composer.optedOut')} />
      <CallBackButton conversation={conversation} variant="button" />
    </>
  );
}
