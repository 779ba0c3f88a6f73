import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InsightFigure, Insights } from '../../api/generated';
import { radius, spacing } from '../../theme';
import { Column, Columns } from '../common/Columns';
import { Skeleton, SkeletonList, useIsLargeText } from '../ui';
import { AnswerRateCard } from './AnswerRateCard';
import { CallsByDayChart } from './CallsByDayChart';
import { FigureCard } from './FigureCard';
import { formatWait } from './formatFigures';
import { TeamFigures } from './TeamFigures';

interface Props {
  insights: Insights;
}

export function InsightFigures({ insights }: Props): ReactElement {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { from, to, calls, callsByDay, aiBookedCount, medianFirstReplySec, waiting, staffReplies } = insights;
  const hasCalls = Object.values(calls).some((count) => count > 0);

  function openFigure(figure: InsightFigure, staffId?: string): void {
    navigation.navigate('FigureConversations', { figure, from, to, staffId });
  }

  return (
    <>
      <Columns>
        <Column>
          <AnswerRateCard calls={calls} onOpenFigure={openFigure} />
        </Column>
        <Column>
          <View style={[styles.row, isLargeText && styles.stackedRow]}>
            <FigureCard
              icon="calendar-check"
              tone="success"
              label={t('aiBooked')}
              value={t('number', { value: aiBookedCount })}
              onPress={() => navigation.navigate('AiBookings', { from, to })}
            />
            <FigureCard
              icon="timer-outline"
              tone="info"
              label={t('medianFirstReply')}
              value={medianFirstReplySec === null ? '–' : formatWait(medianFirstReplySec)}
              onPress={() => openFigure('firstReplies')}
            />
          </View>
        </Column>
      </Columns>
      {hasCalls && callsByDay.length > 1 && <CallsByDayChart days={callsByDay} />}
      <TeamFigures waiting={waiting} staffReplies={staffReplies} onOpenFigure={openFigure} />
    </>
  );
}

export function InsightFiguresSkeleton(): ReactElement {
  return (
    <>
      <Columns>
        <Column>
          <Skeleton height={148} borderRadius={radius.card} />
        </Column>
        <Column>
          <View style={styles.row}>
            <Skeleton height={120} borderRadius={radius.card} style={styles.halfCard} />
            <Skeleton height={120} borderRadius={radius.card} style={styles.halfCard} />
          </View>
        </Column>
      </Columns>
      <Skeleton height={200} borderRadius={radius.card} />
      <SkeletonList rowCount={1} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  stackedRow: { flexDirection: 'column' },
  halfCard: { flex: 1 },
});
