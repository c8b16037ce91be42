import type { ComponentProps } from 'react';
import { Controller } from 'react-hook-form';

import { NumberField } from '@/ui';

import type { AdForm } from '../useAdDraft';

interface FormNumberFieldProps extends ComponentProps<typeof NumberField> {
  form: AdForm;
  name: 'price' | 'year' | 'mileageKm';
}

export function FormNumberField({ form, name, ...props }: FormNumberFieldProps) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <NumberField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
