import { Controller, useFormContext } from 'react-hook-form';

import { limits } from '@/api';
import type { Category } from '@/features/catalog';
import { adEditorStrings } from '@/i18n/adEditor';
import { Card, TextField } from '@/ui';

import type { AdFormValues } from '../adForm';
import { countCodePoints, limitDescription } from '../description';

export function DescriptionSection({ category }: { category: Category }) {
  const form = useFormContext<AdFormValues>();
  return (
    <Card className="px-4 pb-3 pt-4">
      <Controller
        control={form.control}
        name="description"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={adEditorStrings.description}
            note={`${countCodePoints(field.value)}/${limits.maxDescriptionLength}`}
            placeholder={adEditorStrings.descriptionPlaceholder[category]}
            hint={adEditorStrings.descriptionHint}
            error={fieldState.error?.message}
            multiline
            // A longer text scrolls inside the field, which then fits above the keyboard.
            style={{ maxHeight: 160 }}
            value={field.value}
            onChangeText={(text) => {
              form.clearErrors('description');
              field.onChange(limitDescription(field.value, text));
            }}
          />
        )}
      />
    </Card>
  );
}
