import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Conversation } from '../../api/generated';
import { contentColumn, spacing } from '../../theme';
import { Banner, FieldError, IconButton, OptionSheet } from '../ui';
import { ComposerInput } from './ComposerInput';
import { ComposerMenu } from './ComposerMenu';
import { DraftPhotoStrip } from './DraftPhotoStrip';
import { PhotoErrorBanner } from './PhotoErrorBanner';
import { ReplyUnavailableNotice } from './ReplyUnavailableNotice';
import { useComposer } from './useComposer';
import { useDraftPhotos } from './useDraftPhotos';

interface Props {
  conversation: Conversation;
  onSend: () => void;
}

/** From this length a draft is tall enough for the buttons to stack beside it, which widens it. */
const LONG_DRAFT_LENGTH = 100;

export function Composer({ conversation, onSend }: Props): ReactElement {
  const { t } = useTranslation(['conversation', 'common']);
  const photos = useDraftPhotos(conversation);
  const composer = useComposer(conversation, () => {
    photos.clearError();
    onSend();
  });
  const inputRef = useRef<TextInput>(null);
  const [openSheet, setOpenSheet] = useState<'menu' | 'photoSource' | null>(null);
  const { body, isNote, characterLimit } = composer;
  const canReply =
    conversation.replyKind !== null && !(conversation.replyKind === 'text' && conversation.isOptedOut);
  const isDisabled = !canReply && !isNote;

  function startNote(): void {
    setOpenSheet(null);
    composer.setIsNote(true);
    inputRef.current?.focus();
  }

  function appendSavedReply(text: string): void {
    setOpenSheet(null);
    composer.setBody(`${body.trimEnd()} ${text}`.trim());
  }

  function choosePhotoSource(): void {
    if (photos.checkCanAdd()) setOpenSheet('photoSource');
  }

  return (
    <View style={styles.composer}>
      {isNote && (
        <Banner
          icon="lock-outline"
          message={t('note.hint')}
          action={{
            label: t('common:close'),
            accessibilityLabel: t('note.leave'),
            onPress: () => composer.setIsNote(false),
          }}
        />
      )}
      {isDisabled && <ReplyUnavailableNotice conversation={conversation} />}
      {!isNote && photos.error && <PhotoErrorBanner error={photos.error} onDismiss={photos.clearError} />}
      {!isNote && photos.uris.length > 0 && (
        <DraftPhotoStrip uris={photos.uris} onRemove={photos.removePhoto} />
      )}
      {body.length > characterLimit && <FieldError message={t('composer.tooLong', { characterLimit })} />}
      <View style={styles.inputRow}>
        {!isNote && (
          <View style={[styles.tools, body.length >= LONG_DRAFT_LENGTH && styles.stackedTools]}>
            <IconButton
              icon="plus"
              iconSize={26}
              label={t('composer.openMenu')}
              onPress={() => setOpenSheet('menu')}
            />
            <IconButton
              icon="camera-outline"
              iconSize={24}
              label={t('photos.add')}
              isLoading={photos.isPicking}
              isDisabled={isDisabled}
              onPress={choosePhotoSource}
            />
          </View>
        )}
        <ComposerInput
          ref={inputRef}
          conversation={conversation}
          composer={composer}
          isDisabled={isDisabled}
        />
        <IconButton
          variant="primary"
          icon={isNote ? 'lock-plus-outline' : 'arrow-up'}
          label={t(isNote ? 'note.add' : 'composer.send')}
          isDisabled={isDisabled || !composer.canSend || photos.isPicking}
          onPress={composer.sendDraft}
        />
      </View>
      <ComposerMenu
        conversation={conversation}
        canReply={canReply}
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        onStartNote={startNote}
        onSelectReply={appendSavedReply}
      />
      <OptionSheet
        isOpen={openSheet === 'photoSource'}
        onClose={() => setOpenSheet(null)}
        title={t('photos.add')}
        options={[
          { value: 'camera', label: t('photos.camera'), icon: 'camera' },
          { value: 'library', label: t('photos.library'), icon: 'image-multiple', tone: 'info' },
        ]}
        onSelect={photos.addPhotos}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  tools: { flexDirection: 'row', marginStart: -spacing.sm, marginEnd: spacing.xxs },
  stackedTools: { flexDirection: 'column-reverse' },
});
