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
import { Banner, Button, Card, Chip, ChipGroup, Divider, FieldError, Section, Tag, Text } from '../ui';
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
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      {progress.service !== null && <BookingProgress progress={progress} style={styles.progress} />}
      <Divider />
      <ScrollView
        ref={scrollViewRef}
        aria-live="polite"
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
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
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <FieldError message={errorMessage} />
        {hasEnded ? (
          <Button icon="restart" label={t('rehearsal.newCall')} onPress={onRestart} />
        ) : (
          <RehearsalComposer isSending={isSending} onSend={sendTurn} />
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
