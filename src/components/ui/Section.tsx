import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';

interface TitleProps {
  title: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

interface Props extends TitleProps {
  /** An explanation below the content. */
  footnote?: string;
  children: ReactNode;
}

export function SectionTitle({ title, action, style }: TitleProps): ReactElement {
  return (
    <View style={[styles.titleRow, style]}>
      <Text role="heading" variant="section" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({ title, action, footnote, style, children }: Props): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <SectionTitle title={title} action={action} />
      {children}
      {!!footnote && (
        <Text variant="footnote" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  footnote: { paddingHorizontal: spacing.xs },
});
