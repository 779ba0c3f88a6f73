import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createThemedStyles, spacing } from '../../theme';
import { Gradient, Text, useIsLargeText, useIsWideLayout } from '../ui';
import { Brand } from './Brand';

interface Props {
  title: string;
  /** A line of help at the bottom of the screen. */
  footnote?: string;
  /** Shrinks the brand header on a tall screen too. */
  needsMoreSpace?: boolean;
  children: ReactNode;
}

/** Keeps the focused field's error and the submit button above the keyboard. */
const KEYBOARD_CLEARANCE = 150;
const COMPACT_WINDOW_HEIGHT = 720;
/** The card has margins of its own, so it needs a taller window than the panel. */
const CARD_COMPACT_WINDOW_HEIGHT = 900;
const CARD_WIDTH = 440;

/** The frame of the sign-in and unlock screens: a panel below the brand, or a card on a tablet. */
export function SignInLayout({ title, footnote, needsMoreSpace = false, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCard = useIsWideLayout();
  const isShortWindow = height < (isCard ? CARD_COMPACT_WINDOW_HEIGHT : COMPACT_WINDOW_HEIGHT);
  const isCompact = useIsLargeText() || isShortWindow || needsMoreSpace;
  const Header = isCard ? View : Gradient;
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm };

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {isCard && <Gradient style={StyleSheet.absoluteFill} />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCard && styles.centeredContent]}
      >
        <Header style={[styles.header, { paddingTop: insets.top }]}>
          <Brand isCompact={isCompact} />
        </Header>
        <View style={[styles.panel, isCard ? styles.card : bottomPadding]}>
          <View style={styles.form}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </View>
          {!!footnote && (
            <Text variant="small" color="textMuted" align="center">
              {footnote}
            </Text>
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  centeredContent: { width: CARD_WIDTH, alignSelf: 'center', justifyContent: 'center', paddingBottom: 120 },
  header: { paddingHorizontal: spacing.xl, paddingBottom: radius.sheet },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    marginTop: -radius.sheet,
    paddingHorizontal: spacing.xl,
    paddingTop: radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  card: { flexGrow: 0, paddingBottom: spacing.xl, borderRadius: radius.sheet, boxShadow: shadows.floating },
  form: { ...contentColumn, gap: spacing.row },
}));
