import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { createThemedStyles } from '../../theme';
import { Button, Card, Text } from '../ui';

interface Props {
  instructions: string;
  value: string;
  buttonLabel: string;
}

export function CopyCard({ instructions, value, buttonLabel }: Props): ReactElement {
  const styles = useStyles();
  const copyText = useCopyText();

  return (
    <Card style={styles.card}>
      <Text variant="small" color="textMuted">
        {instructions}
      </Text>
      <View style={styles.value}>
        <Text selectable variant="footnote" weight="medium">
          {value}
        </Text>
      </View>
      <Button
        label={buttonLabel}
        icon="content-copy"
        variant="secondary"
        size="small"
        onPress={() => copyText(value)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.md },
  value: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
