import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LiveCallActions } from '../components/calls/LiveCallActions';
import { LiveCallHeader } from '../components/calls/LiveCallHeader';
import { LiveTranscript } from '../components/calls/LiveTranscript';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../components/ui';
import { useScreenCall } from '../hooks/useCalls';
import type { RootScreenProps } from '../navigation/types';
import { contentColumn, createThemedStyles, spacing } from '../theme';

export function LiveCallScreen({ navigation, route }: RootScreenProps<'LiveCall'>): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const call = useScreenCall(route.params.callId);
  if (!call) return null;

  return (
    <View style={styles.screen}>
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <LiveCallHeader call={call} />
      </MaxFontScaleContext>
      <LiveTranscript call={call} />
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <LiveCallActions
          call={call}
          onTakenOver={() => navigation.replace('CallInProgress', { callId: call.id })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
