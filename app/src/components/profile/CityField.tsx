import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../common/Field';
import type { ProfileFieldsProps } from './useProfileForm';

export function CityField({ values, errors, change }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      label={t('profile.city')}
      value={values.city ?? ''}
      onChangeText={(city) => change({ city: city.trim() ? city : null })}
      error={errors.city && t('errors.invalid_request')}
      textContentType="addressCity"
      maxLength={100}
    />
  );
}
