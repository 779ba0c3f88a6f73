import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { Button, Card, Text, useToast } from '../ui';

interface Props {
  instructions: string;
  value: string;
  buttonLabel: string;
}

export function CopyCard({ instructions, value, buttonLabel }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = usePlatform();
  const showToast = useToast();

  function copyValue(): void {
    clipboard.copyText(value);
    showToast({ message: t('copied') });
  }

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
      <Button label={buttonLabel} icon="content-copy" variant="secondary" size="small" onPress={copyValue} />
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
