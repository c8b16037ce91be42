import { useController } from 'react-hook-form';

import type { Category } from '@/features/catalog';
import { adEditorStrings } from '@/i18n/adEditor';
import { catalogStrings } from '@/i18n/catalog';
import { type Option, SegmentedControl } from '@/ui';

import type { AdFormValues } from '../adForm';

const CATEGORY_OPTIONS: Option<Category>[] = [
  { value: 'property', label: adEditorStrings.categories.property, icon: 'home' },
  { value: 'car', label: adEditorStrings.categories.car, icon: 'car-sport' },
];

export function CategorySelector() {
  const { field } = useController<AdFormValues, 'category'>({ name: 'category' });
  return (
    <SegmentedControl
      label={catalogStrings.fields.category}
      options={CATEGORY_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
