import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { useCallDurationSec } from '../../hooks/useCalls';
import { contentColumn, radius, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { Icon, Pulse, Skeleton, Text } from '../ui';
import { TranscriptBubble } from './TranscriptBubble';

interface Props {
  call: Call;
}

/** New turns scroll into view unless the reader has scrolled further up than this. */
const FOLLOW_DISTANCE = 80;
const SPOKEN_CHARACTERS_PER_SEC = 15;

/** The server reports when a reply starts. Its end is estimated from its length. */
function findSpeakingIndex({ status, turns }: Call, durationSec: number): number | null {
  const lastTurn = turns.at(-1);
  if (status !== 'withAi' || lastTurn?.speaker !== 'ai') return null;
  const endSec = lastTurn.offsetSec + lastTurn.text.length / SPOKEN_CHARACTERS_PER_SEC;
  return durationSec <= endSec ? turns.length - 1 : null;
}

export function LiveTranscript({ call }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const { shortName } = useCaller(call);
  const speakingIndex = findSpeakingIndex(call, useCallDurationSec(call));
  const scrollRef = useRef<ScrollView>(null);
  const isFollowingRef = useRef(true);
  const lastOffsetRef = useRef(0);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isNearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < FOLLOW_DISTANCE;
    const hasScrolledUp = contentOffset.y < lastOffsetRef.current;
    if (isNearEnd || hasScrolledUp) isFollowingRef.current = isNearEnd;
    lastOffsetRef.current = contentOffset.y;
  }

  function followTranscript(): void {
    if (isFollowingRef.current) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      scrollEventThrottle={16}
      onLayout={followTranscript}
      onContentSizeChange={followTranscript}
      contentContainerStyle={styles.container}
    >
      <View role="log" aria-label={t('transcript.title')} style={styles.turns}>
        {call.turns.length === 0 && call.status === 'withAi' && (
          <Skeleton width="70%" height={64} borderRadius={radius.card} style={styles.greetingSkeleton} />
        )}
        {call.turns.map((turn, index) => {
          const isAi = turn.speaker === 'ai';
          const caption = `${isAi ? t('ai') : shortName} · ${formatDuration(turn.offsetSec)}`;
          return (
            <TranscriptBubble
              key={index}
              text={turn.text}
              isAi={isAi}
              caption={index === speakingIndex ? <SpeakingIndicator /> : caption}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

function SpeakingIndicator(): ReactElement {
  const { t } = useTranslation('calls');
  return (
    <View style={styles.speaking}>
      <Pulse>
        <Icon isInline name="waveform" size={14} color="primary" />
      </Pulse>
      <Text variant="caption" color="textMuted">
        {t('live.speaking')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end' },
  turns: { ...contentColumn, gap: 10, padding: spacing.row },
  greetingSkeleton: { alignSelf: 'flex-end' },
  speaking: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
