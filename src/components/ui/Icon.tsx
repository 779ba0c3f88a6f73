import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useContext, type ReactElement } from 'react';
import { useTheme, type ColorName } from '../../theme';
import { MaxFontScaleContext } from './fontScale';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Follows the system text size, for a glyph that is part of a line of text. */
  isInline?: boolean;
}

/** A decorative glyph. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textMuted', isInline = false }: Props): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={maxFontScale}
      aria-hidden
    />
  );
}
