import type { Plan } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { lookOf, selectStylebooksById } from '../../store/records';
import { radius, space, themedStyles } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { PieceRow } from '../looks/PieceRow';
import { pieceNames, useShownPieces } from '../looks/shownPieces';
import { planName } from './planName';

interface Props {
  plan: Plan;
  onPress(id: string): void;
}

export function PlanCard({ plan, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const saved = lookOf(plan, useAppSelector(selectStylebooksById));
  const pieces = useShownPieces(saved?.look.pieces);
  const special = plan.kind === 'event' || Boolean(plan.label);
  const name = special
    ? planName(plan, t)
    : saved?.stylebook.title || (pieces.length === 0 && planName(plan, t));
  const toBuy = pieces.some(({ item, piece }) => (item ? item.status === 'wishlist' : piece.offer));
  const obstacle = toBuy
    ? t('planner.toBuy')
    : pieces.some(({ item }) => item?.inWash) && t('wardrobe.inWash');
  const state = plan.worn ? t('planner.worn') : obstacle;

  return (
    <Touch
      testID="plan"
      label={[name || planName(plan, t), pieceNames(pieces), state].filter(Boolean).join(', ')}
      onPress={() => onPress(plan.id)}
      style={styles.card}
    >
      {name ? (
        <View style={styles.line}>
          {plan.kind === 'event' && <Icon name="star-four-points" size={14} color="onAccent" />}
          <Text variant="label" color="onAccent" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
        </View>
      ) : null}
      {pieces.length > 0 ? (
        <PieceRow pieces={pieces} />
      ) : (
        <Text variant="caption" color="onAccent">
          {t('planner.noLook')}
        </Text>
      )}
      {state ? (
        <View style={styles.state}>
          {plan.worn ? <Icon name="check-circle" size={20} color="onAccent" /> : <Badge label={state} />}
        </View>
      ) : null}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    minHeight: 68,
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingStart: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.backdrop,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingEnd: space.md },
  name: { flex: 1 },
  state: { position: 'absolute', top: space.xs, end: space.xs },
}));
