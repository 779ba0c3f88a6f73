import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Call } from '../../api/generated';
import { useCaller } from '../../hooks/useCaller';
import { useIsOffline } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Gradient, IconButton, MaxFontScaleContext, Text, useIsLargeText, useIsWideLayout } from '../ui';
import { CallCard } from './CallCard';
import { CallerPortrait } from './CallerPortrait';
import { useOpenConversation } from './useOpenConversation';
import { VehicleContextCard } from './VehicleContextCard';

interface Props {
  call: Call;
  caption: string;
  status: string;
  errorMessage?: string;
  /** The status is final: the screen closes after a moment. */
  isClosing?: boolean;
  /** `CallControl`s, pinned to the bottom. */
  controls?: ReactNode;
  /** A button above the controls. */
  secondaryAction?: ReactNode;
  /** A `CallCard` above the vehicle. */
  notice?: ReactNode;
  /** Sheets. */
  children?: ReactNode;
}

const CLOSE_DELAY_MS = 1500;
const COMPACT_HEIGHT = 700;
const CONTENT_WIDTH = 480;
/** Keeps the caller and the vehicle in view while the phone rings, when nobody scrolls. */
const CONTENT_MAX_FONT_SCALE = 1.5;

/** The frame that the incoming and in-progress call screens share. */
export function CallScreenLayout({
  call,
  caption,
  status,
  errorMessage,
  isClosing = false,
  controls,
  secondaryAction,
  notice,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const isWideLayout = useIsWideLayout();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT || isLargeText;
  const hasRoomForPortrait = !isCompact || !(notice || errorMessage || isOffline);
  const { conversation, name, title } = useCaller(call);
  const openConversation = useOpenConversation(call);

  useFocusEffect(
    useCallback(() => {
      const timer = isClosing ? setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS) : undefined;
      return () => clearTimeout(timer);
    }, [isClosing, navigation]),
  );

  return (
    <Gradient
      variant="fullScreen"
      style={[
        styles.screen,
        {
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingBottom: insets.bottom + (isCompact ? spacing.lg : spacing.xxl),
        },
      ]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.header}>
        <IconButton
          icon="chevron-down"
          iconSize={30}
          color="textOnSolid"
          label={t('minimize')}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon="message-text-outline"
          color="textOnSolid"
          label={t('openConversation')}
          onPress={openConversation}
        />
      </View>
      <MaxFontScaleContext value={CONTENT_MAX_FONT_SCALE}>
        <ScrollView
          contentContainerStyle={[
            styles.content,
            !isCompact && styles.spaciousContent,
            isWideLayout && styles.centeredContent,
          ]}
        >
          <Text variant="small" color="textOnSolidMuted" align="center">
            {caption}
          </Text>
          {hasRoomForPortrait && (
            <CallerPortrait
              name={name}
              size={isCompact ? 96 : 172}
              isPulsing={call.status !== 'connected' && call.status !== 'ended'}
            />
          )}
          <View style={styles.identity}>
            <Text
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              color="textOnSolid"
              align="center"
              numberOfLines={2}
            >
              {title}
            </Text>
            <Text color="textOnSolidMuted" align="center" style={styles.status}>
              {status}
            </Text>
          </View>
          <View style={styles.cards}>
            {!!errorMessage && <CallCard isAlert icon="alert-circle-outline" message={errorMessage} />}
            {!errorMessage && isOffline && (
              <CallCard isAlert icon="cloud-off-outline" message={t('offline')} />
            )}
            {notice}
            {conversation && (
              <VehicleContextCard customer={conversation.customer} showsTotal={call.answeredAt !== null} />
            )}
          </View>
        </ScrollView>
        {secondaryAction}
      </MaxFontScaleContext>
      <View style={styles.controls}>{controls}</View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  spaciousContent: { gap: spacing.lg, paddingTop: spacing.xl },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  identity: { gap: spacing.xs, maxWidth: '100%' },
  status: { fontSize: 18, lineHeight: 24, fontVariant: ['tabular-nums'] },
  cards: { width: '100%', gap: spacing.sm, marginTop: spacing.sm },
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
