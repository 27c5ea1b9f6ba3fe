import { localDate, recreateLook, type DetectedItem } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { call } from '../../services/api';
import { showError, showToast } from '../../services/prompts';
import { useAppSelector } from '../../store/hooks';
import { selectWardrobe, syncRecords } from '../../store/records';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import type { ScanPhoto } from '../photo/ItemCrop';
import { ItemCard } from './ItemCard';
import type { Outfit } from './outfits';
import { WholeLookSheet } from './WholeLookSheet';

interface Props {
  scanId: string;
  outfit: Outfit;
  /** Given where several outfits are listed. */
  title?: string;
  photo: ScanPhoto;
  matching: boolean;
  ownedAlike: Map<string, string>;
  onSelect(item: DetectedItem): void;
}

export function OutfitSection({
  scanId,
  outfit,
  title,
  photo,
  matching,
  ownedAlike,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownsClothes = useAppSelector((state) =>
    selectWardrobe(state).some(({ status }) => status === 'owned'),
  );
  const [shopping, setShopping] = useState(false);
  const [recreating, setRecreating] = useState(false);
  const { person, items } = outfit;

  async function recreate(): Promise<void> {
    setRecreating(true);
    try {
      await syncRecords();
      const { look } = await call(recreateLook, {
        params: { id: scanId },
        body: { date: localDate(), person },
      });
      if (look) navigation.navigate('LookEditor', { pieces: look.pieces });
      else showToast(t('results.cannotRecreate'));
    } catch (error) {
      showError(error);
    }
    setRecreating(false);
  }

  return (
    <View style={styles.outfit}>
      {title !== undefined && (
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {items.length > 1 && (matching || items.some(({ offers }) => offers.length > 0)) && (
        <Button
          icon="shopping-outline"
          label={t('results.wholeLook')}
          disabled={matching}
          onPress={() => setShopping(true)}
        />
      )}
      {items.map((item) => (
        <ItemCard
          key={item.id}
          {...{ item, photo, matching }}
          ownedAlike={ownedAlike.has(item.id)}
          onPress={() => onSelect(item)}
        />
      ))}
      {items.length > 1 && !matching && ownsClothes && (
        <Button
          kind="secondary"
          icon="wardrobe-outline"
          label={t('results.recreate')}
          busy={recreating}
          onPress={recreate}
        />
      )}
      {shopping && <WholeLookSheet items={items} onClose={() => setShopping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ outfit: { gap: space.md } });
