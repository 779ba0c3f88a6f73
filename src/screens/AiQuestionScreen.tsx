import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { AiQuestion } from '../api/generated';
import { zAiQuestionText } from '../api/generated/zod.gen';
import { DestructiveButton } from '../components/common/DestructiveButton';
import { AiQuestionFormSchema } from '../components/settings/aiQuestionFormSchema';
import { EditorLayout } from '../components/settings/EditorLayout';
import { LENGTH_MESSAGES } from '../components/settings/formValidation';
import { FormField, Section, useUnsavedChangesGuard } from '../components/ui';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { useDealership } from '../hooks/useSession';
import { useSubmit } from '../hooks/useSubmit';
import type { RootScreenProps } from '../navigation/types';
import { getLanguageName } from '../utils/languages';
import { startEdit, upsertById } from '../utils/mergeSettings';

export function AiQuestionScreen({ route }: RootScreenProps<'AiQuestion'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const saveSettings = useSaveSettings();
  // The settings as they were on opening, against which another manager's changes are detected.
  const [base] = useState(useDealership());
  const [id] = useState(() => route.params.questionId ?? createUuid());
  const storedQuestion = base.aiQuestions.find((aiQuestion) => aiQuestion.id === id);
  const storedTranslations = storedQuestion?.translations ?? {};
  const languages = [...new Set([base.language, ...base.aiLanguages, ...Object.keys(storedTranslations)])];

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(AiQuestionFormSchema, LENGTH_MESSAGES),
    defaultValues: {
      translations: languages.map((language) => {
        const isRequired = language === base.language;
        const question = isRequired ? (route.params.initialQuestion ?? '') : '';
        return { language, isRequired, question, answer: '', ...storedTranslations[language] };
      }),
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveQuestions(aiQuestions: AiQuestion[]): Promise<void> {
    if (await saveSettings(startEdit(base, { aiQuestions }))) leaveScreen();
  }

  const { submit, isSubmitting, errorMessage } = useSubmit(saveQuestions);
  const saveQuestion = handleSubmit(({ translations }) =>
    submit(upsertById(base.aiQuestions, { id, translations })),
  );

  return (
    <EditorLayout
      title={t(storedQuestion ? 'questions.edit' : 'questions.add')}
      isDirty={formState.isDirty}
      isSaving={isSubmitting}
      errorMessage={errorMessage}
      onSave={() => void saveQuestion()}
    >
      {languages.map((language, index) => (
        <Section
          key={language}
          title={getLanguageName(language)}
          footnote={language === base.language ? t('questions.answerHint') : t('questions.translationHint')}
        >
          <FormField
            control={control}
            name={`translations.${index}.question`}
            label={`${t('questions.question')}, ${getLanguageName(language)}`}
            isLabelHidden
            icon="help-circle-outline"
            placeholder={t('questions.question')}
          />
          <FormField
            control={control}
            name={`translations.${index}.answer`}
            label={`${t('questions.answer')}, ${getLanguageName(language)}`}
            isLabelHidden
            multiline
            placeholder={t('questions.answer')}
            characterLimit={zAiQuestionText.shape.answer.maxLength ?? undefined}
          />
        </Section>
      ))}
      {storedQuestion && (
        <DestructiveButton
          icon="trash-can-outline"
          texts={{
            label: t('questions.delete'),
            title: t('questions.deleteTitle'),
            message: t('questions.deleteMessage'),
            confirmLabel: t('common:delete'),
          }}
          onConfirm={() => saveQuestions(base.aiQuestions.filter((aiQuestion) => aiQuestion.id !== id))}
        />
      )}
    </EditorLayout>
  );
}
