import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface Props {
  title: string;
  /** A text action at the trailing edge, such as Save. */
  action?: Action;
  /** Custom content in place of `action`, such as an `IconButton`. */
  trailing?: ReactNode;
}

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" iconSize={30} color="text" label={t('back')} onPress={onPress} />;
}

/** The header of a pushed screen: back button, centered title and an optional action. */
export function ScreenHeader({ title, action, trailing }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
      <View style={styles.header}>
        <View style={[styles.side, action && styles.wideSide]}>
          <BackButton onPress={() => navigation.goBack()} />
        </View>
        <Text role="heading" variant="headline" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={[styles.side, action && styles.wideSide, styles.trailing]}>
          {action && <TextButton {...action} variant="headline" style={styles.action} />}
          {trailing}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  // Equal minimum widths center the title; a longer action takes its space from the title.
  side: { minWidth: sizes.touchTarget },
  wideSide: { minWidth: 80 },
  trailing: { alignItems: 'flex-end' },
  action: { paddingHorizontal: spacing.md },
  title: { flex: 1, paddingVertical: spacing.xs, fontSize: 17 },
});
