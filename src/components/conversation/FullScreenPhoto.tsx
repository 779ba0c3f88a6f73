import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';
import { fitContainer, useImageResolution } from 'react-native-zoom-toolkit';
import { usePhotoUri } from '../timeline/usePhotoUri';
import { ErrorState, Spinner } from '../ui';

interface Props {
  url: string;
  label: string;
}

export function FullScreenPhoto({ url, label }: Props): ReactElement {
  const { t } = useTranslation('conversation');
  const { data: uri, error, reload } = usePhotoUri(url);

  if (uri) return <FittedImage uri={uri} label={label} />;
  if (error)
    return <ErrorState message={t('photos.loadFailed')} error={error} onRetry={() => void reload()} />;
  return <Spinner />;
}

/** The gallery limits panning to the size of its child, so the image is sized to its content. */
function FittedImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { resolution = { width, height } } = useImageResolution({ uri });

  return (
    <Image
      source={{ uri }}
      accessible
      aria-label={label}
      accessibilityIgnoresInvertColors
      resizeMode="contain"
      resizeMethod="scale"
      style={fitContainer(resolution.width / resolution.height, { width, height })}
    />
  );
}
