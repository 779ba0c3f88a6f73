import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';
import { PickerDialog } from '../PickerDialog';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return dayjs(mode === 'date' ? value : `2000-01-01T${value}`).toDate();
}

function parseMinimumDate({ minimumDate }: DateTimePickerProps): Date | undefined {
  return minimumDate ? dayjs(minimumDate).toDate() : undefined;
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;

  // The library's component form reopens the dialog on a re-render, which discards the selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      minimumDate: parseMinimumDate(props),
      onValueChange: (_event, date) => onConfirm(dayjs(date).format(VALUE_FORMATS[mode])),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseValue(props));

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(dayjs(date).format(VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        minimumDate={parseMinimumDate(props)}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, newDate) => setDate(newDate)}
      />
    </PickerDialog>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
