import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { sizes, spacing, typography } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { Icon, PressableScale, Tag, Text, TextButton, useIsLargeText } from '../ui';

interface Props {
  call: Call;
}

const PREVIEW_TURN_COUNT = 4;
/** At the default text size. In a shorter window, the preview would push the call's summary out of view. */
const PREVIEW_MIN_WINDOW_HEIGHT = 700;

/** The preview skips the greeting, which is the same in every call. */
function getPreviewTurns(turns: Call['turns']): Call['turns'] {
  return turns.length > PREVIEW_TURN_COUNT + 1 ? turns.slice(1, PREVIEW_TURN_COUNT + 1) : turns;
}

export function CallTranscript({ call }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const isLargeText = useIsLargeText();
  const { shortName } = useCaller(call);
  const { height, fontScale } = useWindowDimensions();
  const [chosenDisplay, setChosenDisplay] = useState<'collapsed' | 'preview' | 'full'>();
  const isCollapsedByDefault = !!call.summary && height / fontScale < PREVIEW_MIN_WINDOW_HEIGHT;
  const display = chosenDisplay ?? (isCollapsedByDefault ? 'collapsed' : 'preview');
  const isExpanded = display !== 'collapsed';
  const turns = display === 'full' ? call.turns : getPreviewTurns(call.turns);

  return (
    <View style={styles.transcript}>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={() => setChosenDisplay(isExpanded ? 'collapsed' : 'preview')}
        style={styles.header}
      >
        <View style={styles.title}>
          <Text variant="small" weight="semibold">
            {t('transcript.title')}
          </Text>
          {!!call.language && <Tag icon="translate" label={getLanguageName(call.language)} />}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </PressableScale>
      {isExpanded && (
        <View style={styles.turns}>
          {turns.map(({ speaker, text, language }, index) => (
            <View key={index} accessible style={!isLargeText && styles.turn}>
              <Text
                variant="tag"
                color={speaker === 'ai' ? 'primary' : 'textMuted'}
                numberOfLines={1}
                style={!isLargeText && styles.speaker}
              >
                {speaker === 'ai' ? t('ai') : shortName}
              </Text>
              <Text
                variant="small"
                selectable
                accessibilityLanguage={language}
                style={!isLargeText && styles.text}
              >
                {text}
              </Text>
            </View>
          ))}
          {turns.length < call.turns.length && (
            <TextButton
              label={t('transcript.showAll', { turnCount: call.turns.length })}
              onPress={() => setChosenDisplay('full')}
              style={styles.showAll}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: spacing.row },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  turns: { gap: spacing.sm, paddingBottom: spacing.row },
  turn: { flexDirection: 'row', gap: spacing.xs },
  speaker: { width: 52, lineHeight: typography.small.lineHeight },
  text: { flex: 1 },
  showAll: { alignSelf: 'flex-start' },
});
