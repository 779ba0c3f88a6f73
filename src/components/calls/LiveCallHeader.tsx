import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { useCallDurationSec } from '../../hooks/useCalls';
import { contentColumn, createThemedStyles, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { getLanguageName } from '../../utils/languages';
import { useIsNarrowRow } from '../common/useIsNarrowRow';
import { Avatar, LiveIndicator, ScreenHeader, Tag, Text } from '../ui';
import { BookingProgress } from './BookingProgress';

interface Props {
  call: Call;
}

export function LiveCallHeader({ call }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowRow = useIsNarrowRow();
  const { name, title } = useCaller(call);
  const duration = formatDuration(useCallDurationSec(call));
  const details = [
    call.aiReason && t(`aiReasons.${call.aiReason}`),
    call.language && getLanguageName(call.language),
  ];

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs }]}>
      <View style={styles.column}>
        <ScreenHeader title={t('live.title')} />
        <View style={styles.caller}>
          {!isNarrowRow && <Avatar name={name} badge={{ icon: 'phone', tone: 'success' }} />}
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="small" color="textMuted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
          {call.status === 'ended' ? (
            <Tag label={`${t('live.ended')} · ${duration}`} />
          ) : (
            <LiveIndicator label={`${t('live.label')} · ${duration}`} />
          )}
        </View>
        {call.progress && Object.values(call.progress).some(Boolean) && (
          <BookingProgress progress={call.progress} style={styles.progress} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: contentColumn,
  caller: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  texts: { flex: 1 },
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
