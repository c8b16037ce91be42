import { useController } from 'react-hook-form';

import { NumberField } from '@/ui';

import type { SearchFormValues } from '../searchForm';

interface SearchNumberFieldProps {
  name: 'maxRent' | 'maxPrice' | 'yearMin' | 'yearMax' | 'maxMileageKm';
  label: string;
  placeholder: string;
  unit?: string;
  className?: string;
}

export function SearchNumberField({ name, ...props }: SearchNumberFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<SearchFormValues, typeof name>({ name });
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
