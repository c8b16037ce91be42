import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { NumberField } from './TextField';

interface FormNumberFieldProps<Values> extends ComponentProps<typeof NumberField> {
  name: keyof Values & string;
}

/** A NumberField bound to the field `name` of the enclosing FormProvider's `Values`. */
export function FormNumberField<Values>({ name, ...props }: FormNumberFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
