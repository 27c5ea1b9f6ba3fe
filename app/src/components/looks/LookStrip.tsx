import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { itemIdsOf, selectLooks } from '../../store/records';
import { space } from '../../styles/theme';
import { Section } from '../common/Section';
import { SHOWS_SIDEWAYS_BAR } from '../common/Strip';
import { LookTile } from './LookTile';

/** The looks that use a wardrobe item. */
export function LookStrip({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const all = useAppSelector(selectLooks);
  const looks = useMemo(() => all.filter(({ look }) => itemIdsOf(look).includes(itemId)), [all, itemId]);
  if (looks.length === 0) return null;
  return (
    <Section title={t('wardrobe.looks')}>
      <FlatList
        horizontal
        data={looks}
        keyExtractor={({ stylebook, look }) => stylebook.id + look.id}
        showsHorizontalScrollIndicator={SHOWS_SIDEWAYS_BAR}
        contentContainerStyle={styles.strip}
        renderItem={({ item: saved }) => (
          <View style={styles.look}>
            <LookTile
              saved={saved}
              onPress={() =>
                navigation.navigate('Stylebook', { id: saved.stylebook.id, lookId: saved.look.id })
              }
            />
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ strip: { gap: space.md }, look: { width: 120 } });
