import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiQuestionRow } from '../components/settings/AiQuestionRow';
import { EmptyState, ListCard, ListItem, ScreenHeader, ScreenLayout, Section } from '../components/ui';
import { useDealership } from '../hooks/useSession';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';

const SUGGESTIONS = [
  { topic: 'address', icon: 'map-marker-outline', tone: 'danger' },
  { topic: 'shuttle', icon: 'van-passenger', tone: 'info' },
  { topic: 'loaner', icon: 'car-key', tone: 'primary' },
  { topic: 'dropOff', icon: 'weather-night', tone: 'warning' },
  { topic: 'payment', icon: 'credit-card-outline', tone: 'success' },
] as const;

export function AiQuestionsScreen({ navigation }: RootScreenProps<'AiQuestions'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { aiQuestions, language } = useDealership();

  const suggestions = SUGGESTIONS.map((suggestion) => ({
    ...suggestion,
    question: t(`questions.suggestions.${suggestion.topic}`, { lng: language }),
  })).filter(({ question }) =>
    aiQuestions.every(({ translations }) => translations[language]?.question !== question),
  );

  const addAction = {
    label: t('common:add'),
    accessibilityLabel: t('questions.add'),
    onPress: () => navigation.navigate('AiQuestion', {}),
  };

  return (
    <ScreenLayout header={<ScreenHeader title={t('questions.title')} action={addAction} />}>
      {aiQuestions.length === 0 ? (
        <EmptyState
          tiles={SUGGESTIONS.slice(0, 3)}
          message={t('questions.empty')}
          detail={t('questions.hint')}
        />
      ) : (
        <Section title={t('questions.list')} footnote={t('questions.hint')}>
          <ListCard dividerInset={spacing.row}>
            {aiQuestions.map((aiQuestion) => (
              <AiQuestionRow
                key={aiQuestion.id}
                aiQuestion={aiQuestion}
                onPress={() => navigation.navigate('AiQuestion', { questionId: aiQuestion.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {aiQuestions.length < SUGGESTIONS.length && (
        <Section title={t('questions.suggested')}>
          <ListCard>
            {suggestions.map(({ topic, icon, tone, question }) => (
              <ListItem
                key={topic}
                icon={icon}
                tone={tone}
                title={question}
                onPress={() => navigation.navigate('AiQuestion', { initialQuestion: question })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </ScreenLayout>
  );
}
