import { useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { fontFamilies, useTheme, type ColorName, type FontWeight, type TextVariant } from '../../theme';
import { MaxFontScaleContext } from './fontScale';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. Do not set `fontWeight`: each weight is a font file of its own. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, typography } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
