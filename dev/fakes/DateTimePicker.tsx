import { useState, type ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { PickerDialog } from '../../src/platform/PickerDialog';
import { fontFamilies, useTheme } from '../../src/theme';

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark, radius, spacing } = useTheme();
  const [inputValue, setInputValue] = useState(value);

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(inputValue || value)} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={inputValue}
        min={minimumDate}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          margin: spacing.xxl,
          padding: spacing.lg,
          border: 'none',
          borderRadius: radius.control,
          background: colors.surfaceMuted,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `24px ${fontFamilies.semibold}`,
        }}
      />
    </PickerDialog>
  );
}
