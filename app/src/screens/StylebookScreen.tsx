import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Pill, PillGroup } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { StylebookLook } from '../components/looks/StylebookLook';
import { WeatherNote } from '../components/planner/WeatherNote';
import { MissingRecord } from '../components/wardrobe/MissingRecord';
import { formatDay, formatNumber } from '../i18n/format';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deleteWithUndo, removalOfStylebooks, selectStylebooksById } from '../store/records';
import { space } from '../styles/theme';

export function StylebookScreen({
  navigation,
  route: {
    params: { id, lookId },
  },
}: ScreenProps<'Stylebook'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const stylebook = useAppSelector(selectStylebooksById).get(id);
  if (!stylebook) return <MissingRecord />;

  const { title, occasion, date, weather, looks } = stylebook;
  const look = looks.find((each) => each.id === lookId) ?? looks[0]!;
  const facts = [
    occasion && t(`garments.occasion.${occasion}`, { defaultValue: occasion }),
    date && formatDay(date),
  ];

  async function remove(): Promise<void> {
    if (await dispatch(deleteWithUndo((state) => removalOfStylebooks(state, [id])))) navigation.goBack();
  }

  return (
    <Screen
      back
      scroll
      title={title || t('looks.look')}
      actions={<IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove} />}
      footer={
        <Button
          icon="calendar-plus"
          label={t('planner.saveToPlanner')}
          onPress={() => navigation.navigate('PlanForm', { stylebookId: id, lookId: look.id })}
        />
      }
    >
      <View style={styles.facts}>
        <Text color="muted">{facts.filter((fact) => fact && fact !== title).join(' · ')}</Text>
        {weather && <WeatherNote weather={weather} />}
        {looks.length > 1 && (
          <PillGroup>
            {looks.map((each, index) => (
              <Pill
                key={each.id}
                label={each.name || formatNumber(index + 1)}
                selected={each === look}
                onPress={() => navigation.setParams({ lookId: each.id })}
              />
            ))}
          </PillGroup>
        )}
      </View>
      <StylebookLook stylebook={stylebook} look={look} />
    </Screen>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.xs } });
