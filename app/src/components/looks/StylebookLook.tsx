import type { Look, Stylebook } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Pill, PillGroup } from '../common/Pill';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { OfferRow } from '../offers/OfferRow';
import { GarmentPicture } from '../wardrobe/GarmentPicture';
import { LookCollage } from './LookCollage';
import { type ShownPiece, useShownPieces } from './shownPieces';

function PieceLine({ shown }: { shown: ShownPiece }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    item,
    name,
    category,
    piece: { offer, note },
  } = shown;
  if (!item && offer)
    return <OfferRow offer={offer} onPress={() => navigation.navigate('ItemDetail', { offer, category })} />;

  const detail =
    item?.status === 'wishlist'
      ? t('wardrobe.wishlist')
      : item?.inWash
        ? t('wardrobe.inWash')
        : note !== name && note;
  const content = (
    <>
      <View style={styles.picture}>
        <GarmentPicture garment={shown} />
      </View>
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!item) return <View style={styles.line}>{content}</View>;
  return (
    <Touch
      label={name}
      onPress={() => navigation.navigate('WardrobeItem', { id: item.id })}
      style={styles.line}
    >
      {content}
      <Icon name="chevron-right" color="muted" />
    </Touch>
  );
}

/** One look of a stylebook: its collage, what can be done with it, and its pieces. */
export function StylebookLook({ stylebook, look }: { stylebook: Stylebook; look: Look }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pieces = useShownPieces(look.pieces);
  const { id: stylebookId, occasion } = stylebook;
  return (
    <View style={styles.look}>
      <View style={styles.stage}>
        <LookCollage pieces={look.pieces} style={styles.collage} />
      </View>
      <PillGroup>
        <Pill
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('LookEditor', { stylebookId, lookId: look.id })}
        />
        <Pill
          icon="content-duplicate"
          label={t('looks.duplicate')}
          onPress={() => navigation.navigate('LookEditor', { pieces: look.pieces, occasion })}
        />
      </PillGroup>
      {pieces.map((shown, index) => (
        <PieceLine key={index} shown={shown} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  look: { gap: space.sm },
  stage: { alignItems: 'center', borderRadius: radius.tile, backgroundColor: colors.backdrop },
  collage: { width: '76%', maxWidth: 360 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: {
    width: 56,
    height: 56,
    padding: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.backdrop,
  },
  words: { flex: 1 },
}));
