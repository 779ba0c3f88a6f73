import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { BAR_MAX_FONT_SCALE } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Spinner } from './Spinner';

interface Props extends Pick<BaseInputProps, 'ref' | 'placeholder' | 'autoFocus' | 'maxLength'> {
  /** Read by screen readers, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  onFocus,
  isLoading = false,
  style,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <View style={styles.icon}>
        {isLoading ? <Spinner /> : <Icon name="magnify" color={isFocused ? 'primary' : 'textMuted'} />}
      </View>
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadows, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  focused: { outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 2 },
  icon: { width: 23, alignItems: 'center' },
  input: { minHeight: 46, fontSize: 15 },
  clearButton: { marginStart: -spacing.sm, marginEnd: -spacing.md },
}));
