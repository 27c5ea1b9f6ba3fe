import { BodyType } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceUnits } from '../../store/accountSlice';
import { Segments } from '../common/Choices';
import { Section } from '../common/Section';
import { ChoiceTiles } from './ChoiceTiles';
import { Figure } from './Figure';
import { HeightField } from './HeightField';
import { chosen, type ProfileFieldsProps } from './useProfileForm';

export function FitFields({ values, errors, change }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const units = values.units ?? deviceUnits();
  return (
    <>
      <Segments
        label={t('settings.units.title')}
        options={['metric', 'imperial'] as const}
        value={units}
        nameOf={(option) => t(`settings.units.${option}`)}
        onChange={(option) => change({ units: option })}
      />
      <HeightField
        centimetres={values.heightCm}
        imperial={units === 'imperial'}
        invalid={Boolean(errors.heightCm)}
        onChange={(heightCm) => change({ heightCm })}
      />
      <Section title={t('profile.bodyType.title')}>
        <ChoiceTiles
          options={BodyType.options}
          selected={values.bodyType}
          columns={3}
          label={(bodyType) => t(`profile.bodyType.${bodyType}`)}
          picture={(bodyType) => <Figure bodyType={bodyType} />}
          onPress={(bodyType) => change({ bodyType: chosen(values.bodyType, bodyType) })}
        />
      </Section>
    </>
  );
}
