import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { MaxFontScaleContext } from './fontScale';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** True below a `Sheet`, where an input must report its focus for the sheet to avoid the keyboard. */
export const IsInsideSheetContext = createContext(false);

/** An unframed text input with the theme's font and colors. */
export function BaseInput({ style, ...inputProps }: BaseInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const Input = useContext(IsInsideSheetContext)
    ? (BottomSheetTextInput as ComponentType<BaseInputProps>)
    : TextInput;

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontScale}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
