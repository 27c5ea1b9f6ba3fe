import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from './Field';

interface Props<Values extends FieldValues, Output> extends ComponentProps<typeof Field> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text box of a react-hook-form form, whose schema words its errors as translation keys. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message = error && t([error.message ?? '', 'errors.invalid_request']);
  return (
    <Field {...props} ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={message} />
  );
}
