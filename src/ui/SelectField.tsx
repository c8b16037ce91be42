import { Field, type FieldProps, getFieldBoxClass } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({ value, placeholder, icon, onPress, ...field }: SelectFieldProps) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        className={getFieldBoxClass(field.error !== undefined, false)}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={value === null ? 'muted' : 'primary'} className="flex-1 py-2">
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
