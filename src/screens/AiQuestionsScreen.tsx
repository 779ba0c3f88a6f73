import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiQuestionRow } from '../components/settings/AiQuestionRow';
import { EmptyState, ListCard, ListItem, ScreenHeader, ScreenLayout, Section } from '../components/ui';
import { useDealership } from '../hooks/useSession';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';

/** `pattern` recognizes a question that already covers the topic. */
const SUGGESTIONS = [
  { topic: 'address', icon: 'map-marker-outline', tone: 'danger', pattern: /address|locat|direcci|ubica/i },
  { topic: 'shuttle', icon: 'van-passenger', tone: 'info', pattern: /shuttle|transport/i },
  { topic: 'loaner', icon: 'car-key', tone: 'primary', pattern: /loaner|cortes/i },
  { topic: 'dropOff', icon: 'weather-night', tone: 'warning', pattern: /drop|dejar/i },
  { topic: 'payment', icon: 'credit-card-outline', tone: 'success', pattern: /pay|pag[oa]/i },
] as const;

export function AiQuestionsScreen({ navigation }: RootScreenProps<'AiQuestions'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { aiQuestions, language } = useDealership();

  const questionTexts = aiQuestions.map(({ translations }) => translations[language]?.question ?? '');
  const suggestions = SUGGESTIONS.filter(
    ({ pattern }) => !questionTexts.some((text) => pattern.test(text)),
  ).map((suggestion) => ({
    ...suggestion,
    question: t(`questions.suggestions.${suggestion.topic}`, { lng: language }),
  }));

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
      {suggestions.length > 0 && (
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
