import { COLOR_SWATCHES, paletteFor, type Profile } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Section } from '../common/Section';

export function Palette({
  skinTone,
  undertone,
}: Pick<Profile, 'skinTone' | 'undertone'>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const colors = paletteFor(skinTone, undertone);
  if (colors.length === 0) return null;
  return (
    <Section title={t('analysis.palette')}>
      <View style={styles.swatches}>
        {colors.map((color) => (
          <View
            key={color}
            accessible
            role="img"
            aria-label={t(`garments.color.${color}`)}
            style={[styles.swatch, { backgroundColor: COLOR_SWATCHES[color] }]}
          />
        ))}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row', gap: space.xs },
  swatch: {
    flex: 1,
    maxWidth: 56,
    height: 44,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
