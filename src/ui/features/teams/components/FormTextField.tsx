import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextErrorCode, TextLimits } from '@domain/text';
import { TextField } from '@ui/shared/components';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  limits: TextLimits;
  requiredMessage?: string;
}

/** A text field whose value is validated by `createTextSchema(limits)`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  limits,
  requiredMessage,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation('teams');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const code = fieldState.error?.message as TextErrorCode | undefined;
  const error = code === 'required' ? requiredMessage : code && t(`form.${code}`, { ...limits });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
