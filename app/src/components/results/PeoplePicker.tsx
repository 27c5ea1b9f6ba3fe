import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { CROP_SIDE, ItemCrop, type ScanPhoto } from '../photo/ItemCrop';
import { type Outfit, outfitName, portraitOf } from './outfits';

interface Props {
  outfits: Outfit[];
  photo: ScanPhoto;
  /** Unset while everyone is shown. */
  chosen?: Outfit;
  onChoose(outfit?: Outfit): void;
}

/** Narrows a photo of several people to one of them. */
export function PeoplePicker({ outfits, photo, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const choice = (outfit: Outfit | undefined, name: string, picture: ReactNode): ReactElement => (
    <Touch
      key={name}
      role="radio"
      label={name}
      aria-checked={outfit === chosen}
      onPress={() => onChoose(outfit)}
      style={styles.choice}
    >
      <View style={[styles.ring, outfit === chosen && styles.chosen]}>{picture}</View>
      <Text variant="caption" color={outfit === chosen ? 'text' : 'muted'}>
        {name}
      </Text>
    </Touch>
  );
  return (
    <View role="radiogroup" style={styles.picker}>
      <Strip gap={space.sm}>
        {choice(
          undefined,
          t('common.all'),
          <View style={styles.everyone}>
            <Icon name="account-multiple-outline" />
          </View>,
        )}
        {outfits.map((outfit) =>
          choice(outfit, outfitName(outfit, outfits), <ItemCrop photo={photo} box={portraitOf(outfit)} />),
        )}
      </Strip>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { marginHorizontal: -space.edge },
  choice: { alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.tile },
  chosen: { borderColor: colors.text },
  everyone: {
    width: CROP_SIDE,
    height: CROP_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.tile,
  },
}));
