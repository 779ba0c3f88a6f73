import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { sizes, spacing } from '../../theme';
import { BAR_MAX_FONT_SCALE, Gradient, Icon, MaxFontScaleContext, PressableScale, Pulse, Text } from '../ui';
import { useCallStatusText } from './useCallStatusText';

interface Props {
  call: Call;
  onPress: () => void;
}

/** Sits above every screen, behind the status bar too, and leads back to the call. */
export function MinimizedCallBar({ call, onPress }: Props): ReactElement {
  const { t } = useTranslation('calls');
  const insets = useSafeAreaInsets();
  const { title } = useCaller(call);
  const status = useCallStatusText(call);

  return (
    <Gradient style={{ paddingTop: insets.top }}>
      <StatusBar barStyle="light-content" />
      <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
        <PressableScale aria-label={t('returnToCall', { name: title })} onPress={onPress} style={styles.bar}>
          <Pulse>
            <Icon
              name={call.status === 'ringing' ? 'phone-ring' : 'phone-in-talk'}
              size={18}
              color="textOnSolid"
            />
          </Pulse>
          <Text variant="small" weight="semibold" color="textOnSolid" numberOfLines={1} style={styles.name}>
            {title}
          </Text>
          {call.isMuted && <Icon name="microphone-off" size={16} color="textOnSolid" />}
          <Text variant="small" weight="medium" color="textOnSolid" numberOfLines={1} style={styles.status}>
            {status}
          </Text>
          <Icon name="chevron-up" color="textOnSolid" />
        </PressableScale>
      </MaxFontScaleContext>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  name: { flex: 1 },
  status: { maxWidth: '55%', fontVariant: ['tabular-nums'] },
});
