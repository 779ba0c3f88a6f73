import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimelineTarget } from '../../store/timelines';
import { createThemedStyles, spacing } from '../../theme';
import { ConversationPane } from '../conversation/ConversationPane';
import { EmptyState, useBottomInset } from '../ui';

interface Props {
  target: TimelineTarget | null;
  onTargetChange: (target: TimelineTarget) => void;
}

const CARD_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** The card beside the inbox list that holds the selected conversation. */
export function DetailPane({ target, onTargetChange }: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginRight: insets.right + spacing.lg,
    marginBottom: useBottomInset(),
  };

  return (
    <View style={[styles.card, margins]}>
      {target ? (
        <ConversationPane
          key={target.conversationId}
          target={target}
          onTargetChange={onTargetChange}
          insets={CARD_INSETS}
        />
      ) : (
        <EmptyState tiles={[{ icon: 'message-text-outline', tone: 'primary' }]} message={t('noSelection')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  card: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
