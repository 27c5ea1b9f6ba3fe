import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '../common/DateField';

/** A browser's date box takes a half-typed year such as 0027 for a real one. */
export const TypedDate = z.iso.date('planner.dateMissing').regex(/^2/, 'planner.dateMissing');

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DateField
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={error?.message && t(error.message)}
    />
  );
}
