import { StyleTag } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SuggestedStyles } from '../analysis/SuggestedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Pill, PillGroup } from '../common/Pill';
import { Section } from '../common/Section';
import { ChoiceTiles } from './ChoiceTiles';
import { chosen, type ProfileFieldsProps, toggled } from './useProfileForm';

const ICONS: Record<StyleTag, IconName> = {
  casual: 'tshirt-crew-outline',
  classic: 'bow-tie',
  minimal: 'hanger',
  sporty: 'shoe-sneaker',
  street: 'skateboard',
  romantic: 'flower-tulip-outline',
  boho: 'feather',
  edgy: 'sunglasses',
};

export function StyleFields({ values, change }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const toggle = (tag: StyleTag): void => change({ styleTags: toggled(values.styleTags, tag) });
  return (
    <>
      <Section title={t('profile.presentation.title')}>
        <PillGroup>
          {(['feminine', 'masculine', 'neutral'] as const).map((option) => (
            <Pill
              key={option}
              label={t(`profile.presentation.${option}`)}
              selected={values.genderPresentation === option}
              onPress={() => change({ genderPresentation: chosen(values.genderPresentation, option) })}
            />
          ))}
        </PillGroup>
      </Section>
      <Section title={t('profile.styles')}>
        <ChoiceTiles
          options={StyleTag.options}
          selected={values.styleTags}
          columns={3}
          label={(tag) => t(`garments.style.${tag}`)}
          picture={(tag) => <Icon name={ICONS[tag]} size={44} color="muted" />}
          onPress={toggle}
        />
        <SuggestedStyles selected={values.styleTags} onPick={toggle} />
      </Section>
    </>
  );
}
