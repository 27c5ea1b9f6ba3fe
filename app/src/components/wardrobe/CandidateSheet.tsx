import { defaultTraits } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { GarmentPicture } from './GarmentPicture';
import { ColorChoices, KindChoices, nameAfter, type Tags } from './TagFields';
import type { Candidate } from './useClothesIntake';

interface Props {
  candidate: Candidate;
  onChange(candidate: Candidate): void;
  onClose(): void;
}

export function CandidateSheet({ candidate, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { item } = candidate;
  const change = (changes: Partial<Candidate['item']>): void =>
    onChange({ ...candidate, item: { ...item, ...changes }, wanted: true, doubt: undefined });
  const retag = (tags: Tags): void =>
    change({ ...tags, name: nameAfter(item, tags), ...defaultTraits(tags.category, tags.type) });

  return (
    <Sheet
      title={t('common.edit')}
      height={0.88}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.head}>
        <View style={styles.picture}>
          <GarmentPicture garment={item} />
        </View>
        <View style={styles.name}>
          <Field
            label={t('wardrobe.name')}
            value={item.name}
            maxLength={300}
            onChangeText={(name) => change({ name })}
          />
        </View>
      </View>
      <KindChoices tags={item} onChange={retag} />
      <ColorChoices tags={item} onChange={retag} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  picture: { width: 76, height: 76 },
  name: { flex: 1 },
});
