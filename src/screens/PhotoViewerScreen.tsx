import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import { FullScreenPhoto } from '../components/conversation/FullScreenPhoto';
import { IconButton, Text } from '../components/ui';
import type { RootScreenProps } from '../navigation/types';
import { createThemedStyles, spacing } from '../theme';

const MAX_ZOOM_SCALE = 4;

/** Pinch or double-tap to zoom, swipe sideways for the next photo, and swipe up or down to close. */
export function PhotoViewerScreen({ route, navigation }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photoUrls, initialIndex } = route.params;
  const { t } = useTranslation(['conversation', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const total = photoUrls.length;

  const renderPhoto = useCallback(
    (url: string, index: number) => (
      <FullScreenPhoto url={url} label={t('photos.position', { position: index + 1, total })} />
    ),
    [t, total],
  );

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === 'up' || direction === 'down') navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <Gallery
        ref={galleryRef}
        data={photoUrls}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrentIndex}
        onSwipe={handleSwipe}
      />
      <IconButton
        variant="surface"
        color="text"
        icon="close"
        label={t('common:close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
      {total > 1 && (
        <View aria-live="polite" style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            color="text"
            label={t('photos.previous')}
            isDisabled={currentIndex === 0}
            onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
          />
          <Text variant="small" weight="semibold">
            {t('photos.position', { position: currentIndex + 1, total })}
          </Text>
          <IconButton
            icon="chevron-right"
            color="text"
            label={t('photos.next')}
            isDisabled={currentIndex === total - 1}
            onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  closeButton: { position: 'absolute', start: spacing.lg },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
