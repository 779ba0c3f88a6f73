import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RehearsalResponse } from '../../api/generated';
import { useRehearsal } from '../../hooks/useRehearsal';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { BookingProgress } from '../calls/BookingProgress';
import { TranscriptBubble } from '../calls/TranscriptBubble';
import {
  Banner,
  BAR_MAX_FONT_SCALE,
  Button,
  Card,
  Chip,
  ChipGroup,
  Divider,
  FieldError,
  MaxFontScaleContext,
  Section,
  Tag,
  Text,
} from '../ui';
import { RehearsalComposer } from './RehearsalComposer';

interface Props {
  opening: RehearsalResponse;
  onRestart: () => void;
}

/** A caller's words, so they follow the AI's languages and not the app's. */
const SAMPLE_REQUESTS: Record<string, string[]> = {
  en: ['Oil change Tuesday morning', 'My brakes are grinding', 'Are you open on Saturday?'],
  es: ['Necesito un cambio de aceite'],
  fr: ['Je voudrais un rendez-vous'],
};

export function RehearsalCall({ opening, onRestart }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const sampleRequests = useDealership().aiLanguages.flatMap((language) => SAMPLE_REQUESTS[language] ?? []);
  const { turns, latestResponse, sendTurn, isSending, errorMessage } = useRehearsal(opening);
  const { state, progress, summary, needsAttention } = latestResponse;
  const hasEnded = state === null;

  function scrollToLatestTurn(): void {
    // Before the caller's first turn, the notice and the greeting stay in view.
    if (turns.length > 1) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        {progress.service !== null && <BookingProgress progress={progress} style={styles.progress} />}
      </MaxFontScaleContext>
      <Divider />
      <ScrollView
        ref={scrollViewRef}
        aria-live="polite"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToLatestTurn}
        onLayout={scrollToLatestTurn}
        contentContainerStyle={styles.transcript}
      >
        <Banner icon="flask-outline" tone="info" message={t('rehearsal.notice')} />
        {turns.map(({ isAi, text }, index) => (
          <TranscriptBubble key={index} text={text} isAi={isAi} isTrailing={!isAi} />
        ))}
        {turns.length === 1 && (
          <Section title={t('rehearsal.samples')} style={styles.section}>
            <ChipGroup>
              {sampleRequests.map((request) => (
                <Chip
                  key={request}
                  label={request}
                  isDisabled={isSending}
                  onPress={() => sendTurn(request)}
                />
              ))}
            </ChipGroup>
          </Section>
        )}
        {hasEnded && (
          <Section title={t('rehearsal.summary')} style={styles.section}>
            <Card style={styles.summary}>
              <Text>{summary}</Text>
              {needsAttention && (
                <Tag tone="warning" icon="alert-circle" label={t('rehearsal.needsAttention')} />
              )}
            </Card>
          </Section>
        )}
      </ScrollView>
      <Divider />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <FieldError message={errorMessage} />
        {hasEnded ? (
          <Button icon="restart" label={t('rehearsal.newCall')} onPress={onRestart} />
        ) : (
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
            <RehearsalComposer isSending={isSending} onSend={sendTurn} />
          </MaxFontScaleContext>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  transcript: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  section: { marginTop: spacing.sm },
  summary: { alignItems: 'flex-start', gap: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
