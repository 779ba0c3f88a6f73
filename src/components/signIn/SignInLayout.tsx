import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { Gradient, Icon, Text } from '../ui';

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

/** The brand header and the panel below it, shared by the sign-in and unlock screens. */
export function SignInLayout({ title, footnote, needsMoreSpace = false, children }: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT || needsMoreSpace;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <StatusBar barStyle="light-content" />
      <Gradient style={[styles.gradient, { paddingTop: insets.top }]}>
        <View style={[styles.column, isCompact ? styles.compactBrand : styles.brand]}>
          <View style={styles.logo}>
            <Icon name="room-service" size={38} color="primaryOnWhite" />
          </View>
          <View>
            <Text variant="hero" color="textOnSolid" maxFontSizeMultiplier={1}>
              {t('appName')}
            </Text>
            {!isCompact && (
              <Text color="textOnSolidMuted" style={styles.tagline}>
                {t('tagline')}
              </Text>
            )}
          </View>
        </View>
      </Gradient>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.sm }]}>
        <View style={[styles.column, styles.form]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </View>
        {!!footnote && (
          <Text variant="small" color="textMuted" align="center" style={styles.column}>
            {footnote}
          </Text>
        )}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingHorizontal: spacing.xl },
  gradient: { paddingBottom: radius.sheet },
  brand: { gap: 18, paddingTop: 44, paddingBottom: 38 },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.textOnSolid,
  },
  tagline: { fontSize: 17, lineHeight: 24 },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    marginTop: -radius.sheet,
    paddingTop: radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  form: { gap: spacing.row },
}));
