import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { SelectionMark } from '../common/Selection';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { GarmentPicture } from './GarmentPicture';
import type { Candidate } from './useClothesIntake';

interface Props {
  candidate: Candidate;
  onChange(candidate: Candidate): void;
  onEdit(id: string): void;
}

export const CAPTION_HEIGHT = 48;

export const CandidateCard = memo(function CandidateCard({
  candidate,
  onChange,
  onEdit,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { item, garment, wanted, doubt } = candidate;
  const cutOut = item.imageUrl === garment.cutoutUrl;
  return (
    <View testID="candidate">
      <View>
        <Touch
          role="checkbox"
          label={item.name}
          aria-checked={wanted}
          onPress={() => onChange({ ...candidate, wanted: !wanted })}
          style={[styles.tile, wanted && styles.wanted]}
        >
          <GarmentPicture garment={item} />
          <SelectionMark selected={wanted} />
        </Touch>
        <IconButton
          icon={cutOut ? 'crop' : 'content-cut'}
          label={t(cutOut ? 'wardrobe.useCrop' : 'wardrobe.useCutout')}
          onPress={() =>
            onChange({
              ...candidate,
              item: { ...item, imageUrl: cutOut ? garment.cropUrl : garment.cutoutUrl },
            })
          }
          style={styles.style}
        />
      </View>
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={doubt ? 1 : 2}>
            {item.name}
          </Text>
          {doubt && (
            <Text variant="caption" color="danger" numberOfLines={1}>
              {t(doubt)}
            </Text>
          )}
        </View>
        <IconButton
          icon="pencil-outline"
          color="muted"
          label={`${t('common.edit')}: ${item.name}`}
          onPress={() => onEdit(item.id)}
        />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    padding: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.backdrop,
    backgroundColor: colors.backdrop,
  },
  wanted: { borderColor: colors.accent },
  style: { position: 'absolute', bottom: space.xs, end: space.xs, backgroundColor: colors.screen },
  caption: { minHeight: CAPTION_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
}));
