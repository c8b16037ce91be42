import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, useForm, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CATEGORY_OPTIONS } from '@/features/catalog';
import { catalogStrings } from '@/i18n/catalog';
import { playErrorHaptic } from '@/lib/haptics';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { Button, Card, DiscardGuard, ScrollContent, SegmentedControl } from '@/ui';

import { hasAnyCriterion, type SearchCriteria } from '../criteria';
import {
  draftCriteriaSchema,
  searchFormSchema,
  type SearchFormValues,
  toFormValues,
} from '../searchForm';
import { CarSearchFields } from './CarSearchFields';
import { LiveCount } from './LiveCount';
import { PropertySearchFields } from './PropertySearchFields';
import { SentenceField } from './SentenceField';

// The default category comes first, as in the Ad Editor. Marketplace's order follows its swipe.
const EDITOR_CATEGORY_OPTIONS = [...CATEGORY_OPTIONS].reverse();

function FormLiveCount() {
  const values = useDebouncedValue(useWatch<SearchFormValues>());
  const { data: criteria } = draftCriteriaSchema.safeParse(values);
  return <LiveCount criteria={criteria && hasAnyCriterion(criteria) ? criteria : null} />;
}

interface SearchFormProps {
  initialCriteria: SearchCriteria;
  submitLabel: string;
  isSaving: boolean;
  /** Lets the screen close without the question about unsaved changes. */
  isSaved: boolean;
  onSubmit: (criteria: SearchCriteria) => void;
}

export function SearchForm(props: SearchFormProps) {
  const { initialCriteria, submitLabel, isSaving, isSaved, onSubmit } = props;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldsOffsetRef = useRef(0);
  const [sentence, setSentence] = useState('');
  const form = useForm({
    defaultValues: toFormValues(initialCriteria),
    resolver: zodResolver(searchFormSchema),
    mode: 'onTouched',
  });
  const category = useWatch({ control: form.control, name: 'category' });
  const hasChanges = form.formState.isDirty || sentence.trim() !== '';

  // Some rules span several fields, so a change to one field can correct the error of another.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ errors = {} }) {
          const invalidNames = Object.keys(errors) as (keyof SearchFormValues)[];
          if (invalidNames.length > 0) void form.trigger(invalidNames);
        },
      }),
    [form],
  );

  function showErrors(errors: FieldErrors<SearchFormValues>) {
    playErrorHaptic();
    // The form focuses an invalid text input by itself. These fields take no focus.
    if (errors.propertyType || errors.locations || errors.car) {
      scrollRef.current?.scrollTo({ y: fieldsOffsetRef.current });
    }
  }

  return (
    <FormProvider {...form}>
      <ScrollContent
        ref={scrollRef}
        footer={
          <>
            <FormLiveCount />
            <Button
              label={submitLabel}
              isLoading={isSaving || isSaved}
              onPress={() => form.handleSubmit(onSubmit, showErrors)()}
            />
          </>
        }
      >
        <SentenceField
          category={category}
          text={sentence}
          onChangeText={setSentence}
          onParsed={(criteria) => form.reset(toFormValues(criteria), { keepDefaultValues: true })}
        />
        <SegmentedControl
          label={catalogStrings.fields.category}
          options={EDITOR_CATEGORY_OPTIONS}
          value={category}
          onChange={(newCategory) => form.setValue('category', newCategory, { shouldDirty: true })}
        />
        <Card
          className="gap-1 px-4 pt-4"
          onLayout={(event) => (fieldsOffsetRef.current = event.nativeEvent.layout.y)}
        >
          {category === 'car' ? <CarSearchFields /> : <PropertySearchFields />}
        </Card>
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={hasChanges && !isSaved} />
    </FormProvider>
  );
}
