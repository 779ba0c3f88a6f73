import { z } from 'zod';
import { zAiQuestionText } from '../../api/generated/zod.gen';

/** A language that is not required is either filled in completely, or left empty and dropped. */
const TranslationSchema = z
  .object({
    language: z.string(),
    isRequired: z.boolean(),
    question: z.string().trim(),
    answer: z.string().trim(),
  })
  .transform(({ isRequired, ...translation }) =>
    isRequired || translation.question || translation.answer ? translation : null,
  )
  .pipe(zAiQuestionText.extend({ language: z.string() }).nullable());

/** Turns the form's list of languages into the API's translations by language code. */
export const AiQuestionFormSchema = z.object({
  translations: z.array(TranslationSchema).transform((translations) => {
    const entries = translations
      .filter((translation) => translation !== null)
      .map(({ language, ...text }) => [language, text] as const);
    return Object.fromEntries(entries);
  }),
});
