import type { ReactElement } from 'react';
import { Image, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon, PressableScale } from '../ui';
import { usePhotoUri } from './usePhotoUri';

interface Props {
  url: string;
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ url, label, onPress, onLongPress, style }: Props): ReactElement {
  const styles = useStyles();
  const { data: uri, error } = usePhotoUri(url);

  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.thumbnail, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={error ? 'image-off-outline' : 'image-outline'} size={30} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    // A light photo needs an edge against the background.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
  },
}));
