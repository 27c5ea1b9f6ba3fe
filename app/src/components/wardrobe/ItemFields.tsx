import { defaultTraits, Season, WardrobeItem } from '@outfit/contract';
import type { ReactElement, ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { space } from '../../styles/theme';
import { Labelled, Segments } from '../common/Choices';
import { FormField } from '../common/FormField';
import { Pill, PillGroup } from '../common/Pill';
import type { ItemFormInput, ItemFormOutput } from './itemFormValues';
import { nameAfter, TagFields, type Tags } from './TagFields';

const LEVELS = [1, 2, 3, 4, 5];

interface Props {
  form: UseFormReturn<ItemFormInput, unknown, ItemFormOutput>;
  pattern: WardrobeItem['pattern'];
  /** Shown after the name and status, which are what people change most. */
  children: ReactNode;
}

export function ItemFields({ form: { control, setValue }, pattern, children }: Props): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control }) as ItemFormInput;
  const seasons = values.seasons ?? [];

  function change(changes: Partial<ItemFormInput>): void {
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof ItemFormInput, value, { shouldDirty: true });
  }

  const retag = (tags: Tags): void =>
    change({
      ...tags,
      name: nameAfter({ ...values, pattern }, tags),
      ...(tags.type !== values.type && defaultTraits(tags.category, tags.type)),
    });
  const toggleSeason = (season: Season): void =>
    change({ seasons: Season.options.filter((each) => (each === season) !== seasons.includes(each)) });

  return (
    <>
      <FormField control={control} name="name" label={t('wardrobe.name')} maxLength={300} />
      <Labelled label={t('wardrobe.status')}>
        <PillGroup>
          {WardrobeItem.shape.status.options.map((status) => (
            <Pill
              key={status}
              label={t(`wardrobe.${status}`)}
              selected={values.status === status}
              onPress={() => change({ status })}
            />
          ))}
          {values.status === 'owned' && (
            <Pill
              multiple
              icon="washing-machine"
              label={t('wardrobe.inWash')}
              selected={Boolean(values.inWash)}
              onPress={() => change({ inWash: !values.inWash })}
            />
          )}
        </PillGroup>
      </Labelled>
      {children}
      <View style={styles.rows}>
        <TagFields tags={values} onChange={retag} />
      </View>
      <Labelled label={t('wardrobe.seasons')}>
        <PillGroup>
          {Season.options.map((season) => (
            <Pill
              key={season}
              multiple
              label={t(`garments.season.${season}`)}
              selected={seasons.includes(season)}
              onPress={() => toggleSeason(season)}
            />
          ))}
        </PillGroup>
      </Labelled>
      {(['warmth', 'formality'] as const).map((trait) => (
        <Labelled key={trait} label={t(`wardrobe.${trait}`)}>
          <Segments
            label={t(`wardrobe.${trait}`)}
            options={LEVELS}
            value={values[trait]}
            nameOf={formatNumber}
            onChange={(level) => change({ [trait]: level })}
          />
        </Labelled>
      ))}
      <View style={styles.price}>
        <View style={styles.amount}>
          <FormField
            control={control}
            name="price"
            label={t('wardrobe.price')}
            inputMode="decimal"
            maxLength={20}
          />
        </View>
        <View style={styles.currency}>
          <FormField
            control={control}
            name="currency"
            label={t('wardrobe.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
          />
        </View>
      </View>
      <FormField
        control={control}
        name="notes"
        label={t('wardrobe.notes')}
        multiline
        // iOS brings the caret above the keyboard only in a box that does not scroll itself.
        scrollEnabled={false}
        maxLength={2000}
        style={styles.notes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  price: { flexDirection: 'row', gap: space.md },
  amount: { flex: 3 },
  currency: { flex: 2 },
  notes: { minHeight: 88, textAlignVertical: 'top' },
});
