import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errorMessage';
import type { MediaFile } from '../../api/generated';
import { downloadMedia } from '../../api/media';
import { RequestError } from '../../api/requestError';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { usePlatform } from '../../platform';
import { createThemedStyles } from '../../theme';
import { Icon, PressableScale, Spinner, Text, useToast, type IconName } from '../ui';

interface Props {
  file: MediaFile;
}

function getFileIcon(contentType: string): IconName {
  if (contentType.startsWith('video/')) return 'play-circle-outline';
  return contentType.startsWith('audio/') ? 'volume-high' : 'file-document-outline';
}

function formatFileSize(sizeBytes: number): string {
  const sizeKilobytes = Math.ceil(sizeBytes / 1000);
  return sizeKilobytes < 1000 ? `${sizeKilobytes} KB` : `${(sizeKilobytes / 1000).toFixed(1)} MB`;
}

export function AttachmentButton({ file }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const platform = usePlatform();
  const { http } = useSession();
  const showToast = useToast();
  const opening = useSubmit(
    async () => platform.mediaTransfer.openFile(await downloadMedia(http, platform, file), file.contentType),
    (error) =>
      showToast({
        message: error instanceof RequestError ? getErrorMessage(error) : t('attachments.cannotOpen'),
        isError: true,
      }),
  );
  const size = formatFileSize(file.sizeBytes);

  return (
    <PressableScale
      aria-label={t('attachments.open', { fileName: file.fileName, size })}
      aria-busy={opening.isSubmitting}
      onPress={() => opening.submit()}
      style={styles.button}
    >
      <Icon name={getFileIcon(file.contentType)} size={20} color="primary" />
      <Text variant="small" weight="medium" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
        {file.fileName}
      </Text>
      {opening.isSubmitting ? (
        <Spinner />
      ) : (
        <Text variant="caption" color="textMuted">
          {size}
        </Text>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  fileName: { flex: 1 },
}));
