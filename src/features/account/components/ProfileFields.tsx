import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { accountStrings } from '@/i18n/account';
import { ChipGroup, Field, type Option, TextField } from '@/ui';

import type { ProfileValues } from '../useProfileForm';

const KIND_OPTIONS: Option<ProfileValues['kind']>[] = [
  { value: 'private', label: accountStrings.kinds.private, icon: 'person-outline' },
  { value: 'dealership', label: accountStrings.kinds.dealership, icon: 'storefront-outline' },
];

export function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const name = useController({ control, name: 'displayName' });
  const kind = useController({ control, name: 'kind' });

  return (
    <View>
      <TextField
        label={accountStrings.name}
        placeholder={accountStrings.namePlaceholder}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        autoComplete="name"
        returnKeyType="done"
      />
      <Field label={accountStrings.kind}>
        <ChipGroup
          label={accountStrings.kind}
          options={KIND_OPTIONS}
          value={kind.field.value}
          onChange={kind.field.onChange}
        />
      </Field>
    </View>
  );
}
