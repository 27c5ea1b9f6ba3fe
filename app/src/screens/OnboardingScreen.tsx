import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RegionRows } from '../components/account/RegionRows';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { CityField } from '../components/profile/CityField';
import { SkinFields } from '../components/profile/ColorFields';
import { FitFields } from '../components/profile/FitFields';
import { StyleFields } from '../components/profile/StyleFields';
import { type ProfileFieldsProps, useProfileForm } from '../components/profile/useProfileForm';
import { radius, space, themedStyles } from '../styles/theme';
import { useSystemBack } from '../utils/useSystemBack';

const RegionFields = (fields: ProfileFieldsProps): ReactElement => (
  <>
    <CityField {...fields} />
    <View style={{ gap: space.sm }}>
      <RegionRows region={fields.values} onChange={fields.change} />
    </View>
  </>
);

const STEPS: { name: string; Fields: ComponentType<ProfileFieldsProps> }[] = [
  { name: 'style', Fields: StyleFields },
  { name: 'fit', Fields: FitFields },
  { name: 'colors', Fields: SkinFields },
  { name: 'region', Fields: RegionFields },
];

/** Saving, even nothing, ends it: Home shows this until there is a profile. */
export function OnboardingScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fields, validate, save } = useProfileForm();
  const [step, setStep] = useState(0);
  const { name, Fields } = STEPS[step]!;
  const last = step === STEPS.length - 1;

  const stepBack = step > 0 && ((): void => setStep(step - 1));
  useSystemBack(stepBack);

  async function goOn(): Promise<void> {
    if (name === 'fit' && !(await validate())) return;
    if (last) save();
    else setStep(step + 1);
  }

  return (
    <Screen
      key={name}
      scroll
      back={stepBack}
      actions={<Button kind="plain" label={t('common.skip')} onPress={save} />}
      footer={<Button label={t(last ? 'common.done' : 'common.continue')} onPress={() => void goOn()} />}
    >
      <View
        role="progressbar"
        aria-label={t('profile.title')}
        aria-valuemin={1}
        aria-valuemax={STEPS.length}
        aria-valuenow={step + 1}
        style={styles.progress}
      >
        {STEPS.map((other, index) => (
          <View key={other.name} style={[styles.stage, index <= step && styles.reached]} />
        ))}
      </View>
      <View style={styles.words}>
        <Text variant="title" role="heading">
          {t(`profile.step.${name}`)}
        </Text>
        <Text color="muted">{t('profile.optional')}</Text>
      </View>
      <Fields {...fields} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { flexDirection: 'row', gap: 6 },
  stage: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
  words: { gap: space.xs, marginTop: space.sm },
}));
