import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

interface Props {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ color = 'primary', style }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={t('loading')} color={colors[color]} style={style} />;
}
