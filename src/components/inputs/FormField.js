import { useController } from 'react-hook-form';

import { DateField } from './DateField';
import { NumberField } from './NumberField';
import { TextField } from './TextField';

/** Binds `as`, an input with `value`, `onChange` and `error` props, to a react-hook-form field. */
export function FormField({ as: Input, control, name, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });

  return <Input {...field} error={fieldState.error?.message} {...inputProps} />;
}

export function FormTextField(props) {
  return <FormField as={TextField} {...props} />;
}

export function FormNumberField(props) {
  return <FormField as={NumberField} {...props} />;
}

export function FormDateField(props) {
  return <FormField as={DateField} {...props} />;
}
