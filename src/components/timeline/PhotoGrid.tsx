import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { ProgressBar } from '../ui';
import { MessageMenuContext } from './MessagePressable';
import { PhotoThumbnail } from './PhotoThumbnail';
import type { TimelineItem } from './timelineItems';

interface Props {
  item: TimelineItem;
  isAlignedToEnd?: boolean;
}

const THUMBNAIL_WIDTH = 112;
const GRID_WIDTH = 2 * THUMBNAIL_WIDTH + spacing.xs;

export function PhotoGrid({ item, isAlignedToEnd = false }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const openMenu = useContext(MessageMenuContext);
  const uploadProgress = useSessionStore('outbox', (state) => state.uploadProgressById[item.key] ?? 0);
  const { photoUrls } = item.message;

  return (
    <View style={[styles.grid, isAlignedToEnd && styles.alignedToEnd]}>
      {photoUrls.map((url, index) => (
        <PhotoThumbnail
          key={index}
          url={url}
          label={t('photos.position', { position: index + 1, total: photoUrls.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photoUrls, initialIndex: index })}
          onLongPress={item.outboxMessage && (() => openMenu(item))}
          style={photoUrls.length === 1 ? styles.singlePhoto : styles.thumbnail}
        />
      ))}
      {item.outboxMessage?.status === 'sending' && (
        <ProgressBar progress={uploadProgress} label={t('photos.uploading')} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: GRID_WIDTH, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  alignedToEnd: { justifyContent: 'flex-end' },
  thumbnail: { width: THUMBNAIL_WIDTH, height: 96 },
  singlePhoto: { width: GRID_WIDTH, height: 170 },
  progress: { width: '100%' },
});
