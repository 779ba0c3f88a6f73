import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BaseInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Keeps the label for screen readers only, for a field below a section title. */
  isLabelHidden?: boolean;
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text; validation enforces the limit. */
  characterLimit?: number;
  /** Masks the text and adds a show/hide button. */
  isSecure?: boolean;
  /** Content inside the field's trailing edge, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  characterLimit,
  isSecure = false,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="small" weight="semibold">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <View style={styles.inputRow}>
          {icon && !isLargeText && <Icon name={icon} size={20} />}
          <BaseInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            secureTextEntry={isSecure && !isRevealed}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline ? styles.multilineInput : styles.singleLineInput}
          />
          {isSecure && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              iconSize={20}
              onPress={() => setIsRevealed(!isRevealed)}
              style={styles.trailing}
            />
          )}
          {trailing && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textMuted'}
            align="right"
            style={styles.counter}
          >
            {t('characterCount', { characterCount, characterLimit })}
          </Text>
        )}
      </View>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing, typography }) => ({
  field: { gap: spacing.sm },
  frame: {
    paddingHorizontal: spacing.row,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  singleLineInput: { minHeight: sizes.control - 2, paddingVertical: spacing.md },
  multilineInput: {
    minHeight: 3 * typography.body.lineHeight + 2 * spacing.md,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  trailing: { marginEnd: -spacing.md },
  counter: { paddingBottom: spacing.md },
}));
