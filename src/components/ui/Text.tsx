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

/** Headings grow less than body text, so that their words still fit a line. */
const HEADING_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.4, display: 1.5, title: 1.7 };

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors, typography } = useTheme();
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    HEADING_MAX_FONT_SCALES[variant] ?? Infinity,
  );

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
