import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SearchMatch } from '../../api/generated';
import { Text, useIsLargeText } from '../ui';
import { HighlightedText } from './HighlightedText';

/** "2022 Accord · 1HGCM82633A004352" or "R04352 · Timing belt". */
export function MatchLine({ match }: { match: SearchMatch }): ReactElement {
  // Further lines keep the highlight visible in a narrow row.
  const maxLineCount = useIsLargeText() ? 4 : 2;
  const isDetailFirst = match.field === 'vin';

  return (
    <Text variant="small" color="textMuted" numberOfLines={maxLineCount} style={styles.line}>
      {match.detail && isDetailFirst ? `${match.detail} · ` : null}
      <HighlightedText match={match} variant="small" />
      {match.detail && !isDetailFirst ? ` · ${match.detail}` : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
});
