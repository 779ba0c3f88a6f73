import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SavedReply, SavedReplyInput } from '../../api/generated';
import { zSavedReplyInput } from '../../api/generated/zod.gen';
import { hasErrorStatus } from '../../api/requestError';
import {
  createSavedReply,
  deleteSavedReply,
  listSavedReplies,
  updateSavedReply,
} from '../../api/savedReplies';
import { DestructiveButton } from '../common/DestructiveButton';
import { EditorLayout } from './EditorLayout';
import { LENGTH_MESSAGES, trimBefore } from './formValidation';
import { SavedReplyBodyField } from './SavedReplyBodyField';
import { FormField, useUnsavedChangesGuard } from '../ui';
import { useOverwriteConfirmation } from '../../hooks/useSaveSettings';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';

interface Props {
  /** Absent for a new reply. */
  savedReply?: SavedReply;
}

const SavedReplyFormSchema = z.object({
  title: trimBefore(zSavedReplyInput.shape.title),
  body: trimBefore(zSavedReplyInput.shape.body),
});

export function SavedReplyEditor({ savedReply }: Props): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { http } = useSession();
  const confirmOverwrite = useOverwriteConfirmation();
  // The reply as it was on opening, whose version detects another manager's change.
  const [storedReply] = useState(savedReply);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(SavedReplyFormSchema, LENGTH_MESSAGES),
    defaultValues: { title: storedReply?.title ?? '', body: storedReply?.body ?? '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  /** A reply that another manager has deleted meanwhile is created again. */
  async function storeReply(input: SavedReplyInput, base: SavedReply | undefined): Promise<void> {
    try {
      await (base
        ? updateSavedReply(http, base.id, { ...input, version: base.version })
        : createSavedReply(http, input));
      leaveScreen();
    } catch (error) {
      const isOutdated = base && (hasErrorStatus(error, 409) || hasErrorStatus(error, 404));
      if (!isOutdated) throw error;
      if (!(await confirmOverwrite())) return;
      const latestReplies = await listSavedReplies(http);
      await storeReply(
        input,
        latestReplies.find(({ id }) => id === base.id),
      );
    }
  }

  const saving = useSubmit((input: SavedReplyInput) => storeReply(input, storedReply));

  return (
    <EditorLayout
      title={t(storedReply ? 'savedReplies.edit' : 'savedReplies.add')}
      isDirty={formState.isDirty}
      isSaving={saving.isSubmitting}
      errorMessage={saving.errorMessage}
      onSave={() => void handleSubmit((input) => saving.submit(input))()}
    >
      <FormField
        control={control}
        name="title"
        label={t('savedReplies.replyTitle')}
        placeholder={t('savedReplies.titlePlaceholder')}
      />
      <FormField
        control={control}
        name="body"
        as={SavedReplyBodyField}
        label={t('savedReplies.body')}
        characterLimit={zSavedReplyInput.shape.body.maxLength ?? undefined}
      />
      {storedReply && (
        <DestructiveButton
          icon="trash-can-outline"
          texts={{
            label: t('savedReplies.delete'),
            title: t('savedReplies.deleteTitle'),
            message: t('savedReplies.deleteMessage'),
            confirmLabel: t('common:delete'),
          }}
          onConfirm={() => deleteSavedReply(http, storedReply.id).then(leaveScreen)}
        />
      )}
    </EditorLayout>
  );
}
