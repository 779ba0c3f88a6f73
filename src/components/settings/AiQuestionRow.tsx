import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AiQuestion } from '../../api/generated';
import { useDealership } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { Icon, PressableScale, Tag, Text } from '../ui';

interface Props {
  aiQuestion: AiQuestion;
  onPress: () => void;
}

export function AiQuestionRow({ aiQuestion: { translations }, onPress }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const dealership = useDealership();
  const text = translations[dealership.language] ?? Object.values(translations)[0];
  const missingLanguages = dealership.aiLanguages.filter((language) => !translations[language]);

  return (
    <PressableScale onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="headline" weight="medium" numberOfLines={2}>
          {text?.question}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {text?.answer}
        </Text>
        {missingLanguages.length > 0 && (
          <Tag
            tone="warning"
            icon="translate"
            label={t('questions.missing', { languages: missingLanguages.map(getLanguageName).join(', ') })}
            style={styles.tag}
          />
        )}
      </View>
      <Icon name="chevron-right" size={20} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
