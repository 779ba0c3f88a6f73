import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { PhotoThumbnail } from '../timeline/PhotoThumbnail';
import { Icon, PressableScale } from '../ui';

interface Props {
  uris: string[];
  onRemove: (index: number) => void;
}

export function DraftPhotoStrip({ uris, onRemove }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {uris.map((uri, index) => (
        <View key={index}>
          <PhotoThumbnail
            url={uri}
            label={t('photos.preview', { position: index + 1 })}
            onPress={() => navigation.navigate('PhotoViewer', { photoUrls: uris, initialIndex: index })}
            style={styles.thumbnail}
          />
          <PressableScale
            aria-label={t('photos.remove', { position: index + 1 })}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          >
            <View style={styles.removeBadge}>
              <Icon name="close" size={14} color="textOnSolid" />
            </View>
          </PressableScale>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  strip: { gap: spacing.sm },
  // At this size, part of the next photo shows that the strip scrolls.
  thumbnail: { width: 76, height: 76 },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.toast },
}));
