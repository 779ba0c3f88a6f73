import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useShallow } from 'zustand/shallow';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { useCallDurationSec } from '../../hooks/useCalls';
import { useIsOffline, useSessionStore } from '../../hooks/useSession';
import { selectLiveAiCalls } from '../../store/callStore';
import { createThemedStyles, sizes } from '../../theme';
import { formatDuration } from '../../utils/dates';
import {
  Avatar,
  EnterTransition,
  Gradient,
  Icon,
  ListCard,
  ListItem,
  PressableScale,
  Pulse,
  Sheet,
  Text,
  useIsLargeText,
} from '../ui';

interface Props {
  style?: StyleProp<ViewStyle>;
}

interface CallProps {
  call: Call;
  onPress: () => void;
}

function formatLastUtterance(call: Call): string | undefined {
  const text = call.turns.filter((turn) => turn.speaker === 'customer').at(-1)?.text;
  return text && `“${text}”`;
}

/** Shows the AI's calls in progress. Renders nothing when there are none, or while they cannot be followed. */
export function LiveCallBanner({ style }: Props): ReactElement | null {
  const calls = useSessionStore('calls', useShallow(selectLiveAiCalls));
  const isOffline = useIsOffline();
  const newestCall = calls.at(-1);
  if (!newestCall || isOffline) return null;

  return (
    <EnterTransition style={style}>
      <LiveCalls calls={calls} newestCall={newestCall} />
    </EnterTransition>
  );
}

function LiveCalls({ calls, newestCall }: { calls: Call[]; newestCall: Call }): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);

  function openCall(call: Call): void {
    setIsListOpen(false);
    navigation.navigate('LiveCall', { callId: call.id });
  }

  return (
    <>
      <BannerButton
        call={newestCall}
        callCount={calls.length}
        onPress={() => (calls.length > 1 ? setIsListOpen(true) : openCall(newestCall))}
      />
      <Sheet isOpen={isListOpen} onClose={() => setIsListOpen(false)} title={t('banner.listTitle')}>
        <ListCard>
          {calls.map((call) => (
            <LiveCallItem key={call.id} call={call} onPress={() => openCall(call)} />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

function BannerButton({ call, callCount, onPress }: CallProps & { callCount: number }): ReactElement {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title: callerTitle } = useCaller(call);
  const duration = formatDuration(useCallDurationSec(call));
  const title = callCount > 1 ? t('banner.severalCalls', { callCount }) : t('banner.oneCall');
  const lastUtterance = formatLastUtterance(call);

  return (
    <PressableScale aria-label={`${title}, ${callerTitle}, ${t('banner.view')}`} onPress={onPress}>
      <Gradient style={styles.banner}>
        <Pulse>
          <Icon name="waveform" size={26} color="textOnSolid" />
        </Pulse>
        <View style={styles.texts}>
          <Text variant="small" weight="semibold" color="textOnSolid" style={styles.title}>
            {callCount > 1 ? title : `${title} · ${duration}`}
          </Text>
          <Text variant="footnote" color="textOnSolidMuted" numberOfLines={1}>
            {lastUtterance ? `${callerTitle}: ${lastUtterance}` : callerTitle}
          </Text>
        </View>
        {isLargeText ? (
          <Icon name="chevron-right" color="textOnSolid" />
        ) : (
          <View style={styles.pill}>
            <Text variant="footnote" weight="semibold" color="primaryOnWhite">
              {t('banner.view')}
            </Text>
          </View>
        )}
      </Gradient>
    </PressableScale>
  );
}

function LiveCallItem({ call, onPress }: CallProps): ReactElement {
  const { name, title } = useCaller(call);
  const duration = formatDuration(useCallDurationSec(call));
  return (
    <ListItem
      leading={<Avatar name={name} size={sizes.iconTile} />}
      title={title}
      subtitle={[duration, formatLastUtterance(call)].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  title: { fontVariant: ['tabular-nums'] },
  pill: {
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.textOnSolid,
  },
}));
