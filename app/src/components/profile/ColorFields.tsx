import { capitalise, COLOR_SWATCHES, COLORS, SKIN_SWATCHES, SkinTone, Undertone } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { radius, useColors } from '../../styles/theme';
import { Palette } from '../analysis/Palette';
import { SelfieAnalysis } from '../analysis/SelfieAnalysis';
import { Pill, PillGroup } from '../common/Pill';
import { Section } from '../common/Section';
import { ChoiceTiles } from './ChoiceTiles';
import { chosen, type ProfileFieldsProps, toggled } from './useProfileForm';

export function SkinFields({ values, change }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <Section title={t('profile.skinTone.title')}>
        <SelfieAnalysis onResult={change} />
        <ChoiceTiles
          options={SkinTone.options}
          selected={values.skinTone}
          columns={3}
          label={(tone) => t(`profile.skinTone.${tone}`)}
          picture={(tone) => (
            <View
              style={[styles.swatch, { backgroundColor: SKIN_SWATCHES[tone], borderColor: colors.backdrop }]}
            />
          )}
          onPress={(tone) => change({ skinTone: chosen(values.skinTone, tone) })}
        />
      </Section>
      <Section title={t('profile.undertone.title')}>
        <PillGroup>
          {Undertone.options.map((option) => (
            <Pill
              key={option}
              label={t(`profile.undertone.${option}`)}
              selected={values.undertone === option}
              onPress={() => change({ undertone: chosen(values.undertone, option) })}
            />
          ))}
        </PillGroup>
      </Section>
      <Palette skinTone={values.skinTone} undertone={values.undertone} />
    </>
  );
}

export function AvoidedColors({ values, change }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('profile.avoid')}>
      <PillGroup>
        {COLORS.map((color) => (
          <Pill
            key={color}
            multiple
            swatch={COLOR_SWATCHES[color]}
            label={capitalise(t(`garments.color.${color}`), language)}
            selected={values.dislikedColors.includes(color)}
            onPress={() => change({ dislikedColors: toggled(values.dislikedColors, color) })}
          />
        ))}
      </PillGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 44, height: 44, borderWidth: 1.5, borderRadius: radius.round },
});
