import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { CityField } from '../components/profile/CityField';
import { AvoidedColors, SkinFields } from '../components/profile/ColorFields';
import { FitFields } from '../components/profile/FitFields';
import { StyleFields } from '../components/profile/StyleFields';
import { useProfileForm } from '../components/profile/useProfileForm';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/prompts';
import { useLeaveGuard } from '../utils/useLeaveGuard';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { fields, edited, validate, save } = useProfileForm();
  const allowLeaving = useLeaveGuard(edited);

  async function saveAndLeave(): Promise<void> {
    // The field at fault may be scrolled out of sight.
    if (!(await validate())) return showToast(t('profile.check'));
    save();
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      back
      title={t('profile.title')}
      footer={<Button label={t('common.save')} onPress={() => void saveAndLeave()} />}
    >
      <CityField {...fields} />
      <FitFields {...fields} />
      <StyleFields {...fields} />
      <SkinFields {...fields} />
      <AvoidedColors {...fields} />
    </Screen>
  );
}
