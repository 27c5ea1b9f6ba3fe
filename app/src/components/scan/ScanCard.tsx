import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { counted, formatInstant } from '../../i18n/format';
import { thumbnailPath } from '../../store/scans/persistence';
import type { ScanEntry } from '../../store/scans/slice';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { SelectionMark, type Selection } from '../common/Selection';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { useScanPhoto } from './useScanPhoto';

interface Props {
  scan: ScanEntry;
  width: number;
  selection?: Selection;
}

const DATE_HEIGHT = 24;
export const scanCardHeight = (width: number): number => (width * 4) / 3 + DATE_HEIGHT;

export function ScanCard({ scan, width, selection }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uri = useScanPhoto(scan, thumbnailPath);
  const { id, status } = scan;
  const state =
    status === 'done' ? t('scan.pieces', counted(scan.itemCount ?? 0)) : t(`scan.status.${status}`);
  const date = formatInstant(scan.createdAt);
  const selected = selection?.active ? selection.ids.includes(id) : undefined;
  return (
    <Touch
      testID="scan"
      label={`${state}, ${date}`}
      role={selection?.active ? 'checkbox' : 'button'}
      aria-checked={selected}
      onPress={() =>
        selection?.active ? selection.toggle(id) : navigation.navigate('Results', { scanId: id })
      }
      onLongPress={selection && (() => selection.toggle(id))}
      style={{ width }}
    >
      <View style={styles.picture}>
        <Icon name={scan.outgoing?.kind === 'link' ? 'link-variant' : 'image-outline'} color="muted" />
        <Picture uri={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
        {(status === 'uploading' || status === 'analysing') && (
          <View style={[StyleSheet.absoluteFill, styles.working]}>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
        )}
        <View style={styles.tag}>
          <Badge label={state} tone={status === 'done' ? 'soft' : 'inverse'} />
        </View>
        {selected !== undefined && <SelectionMark selected={selected} />}
      </View>
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.date}>
        {date}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  working: { justifyContent: 'center', backgroundColor: colors.scrim },
  tag: { position: 'absolute', bottom: 6, start: 6, end: 6 },
  date: { marginTop: space.xs },
}));
