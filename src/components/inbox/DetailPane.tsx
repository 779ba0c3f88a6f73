import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineTarget } from '../../store/timelines';
import { ConversationPane } from '../conversation/ConversationPane';
import { EmptyState } from '../ui';

interface Props {
  target: TimelineTarget | null;
  onTargetChange: (target: TimelineTarget) => void;
  onBack?: () => void;
}

const CARD_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The selected conversation, beside the inbox list. */
export function DetailPane({ target, onTargetChange, onBack }: Props): ReactElement {
  const { t } = useTranslation('inbox');

  if (!target) {
    return (
      <EmptyState tiles={[{ icon: 'message-text-outline', tone: 'primary' }]} message={t('noSelection')} />
    );
  }
  return (
    <ConversationPane
      key={target.conversationId}
      target={target}
      onTargetChange={onTargetChange}
      insets={CARD_INSETS}
      onBack={onBack}
    />
  );
}
