import type { ComponentType, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** The field to render, such as `PhoneField`. Defaults to `TextField`. */
  as?: ComponentType<TextFieldProps>;
}

/** Binds a text field to react-hook-form. The schema's error messages must already be translated. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  as: Field = TextField,
  error,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
