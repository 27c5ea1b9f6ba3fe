import { type Category, COLOR_SWATCHES } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, themedStyles, useColors } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { DirectionView } from '../common/DirectionView';

const WIDTH = 360;
const HEIGHT = 290;
const SMALLEST_HEIGHT = 210;
const ROOM_FOR_FORM = 440;
const { black, brown, burgundy, camel, cream, light_blue: denim, navy, white } = COLOR_SWATCHES;
const SEAM = {
  fill: 'none',
  stroke: black,
  strokeOpacity: 0.28,
  strokeWidth: 1.1,
  strokeLinecap: 'round',
} as const;
const EDGE = { stroke: black, strokeOpacity: 0.22, strokeLinejoin: 'round' } as const;

const FOUND: { category: Category; x: number; y: number; width: number; height: number }[] = [
  { category: 'outerwear', x: 22, y: 28, width: 178, height: 156 },
  { category: 'bottom', x: 222, y: 28, width: 116, height: 244 },
  { category: 'bag', x: 22, y: 204, width: 76, height: 68 },
];

/** Draws the right half of a garment on both sides of `x`. */
function Mirrored({ x, y, children }: { x: number; y: number; children: ReactElement[] }): ReactElement {
  return (
    <>
      <G transform={`translate(${x} ${y})`}>{children}</G>
      <G transform={`translate(${x} ${y}) scale(-1 1)`}>{children}</G>
    </>
  );
}

const JACKET = (
  <Mirrored x={111} y={42}>
    <Path d="M-.3 3H16V128H-.3Z" fill={white} />
    <Path
      d="M0 26H15M0 36H15M0 46H15M0 56H15M0 66H15M0 76H15M0 86H15M0 96H15M0 106H15M0 116H15"
      stroke={navy}
      strokeWidth={3.5}
    />
    <Path d="M0 0H15Q13 15 0 16Z" fill={brown} />
    <Path d="M44 11Q58 15 62 36L79 116L60 121L44 58Z" fill={camel} {...EDGE} />
    <Path d="M15 0L45 11Q49 36 46 56L49 130Q28 135 8 132L7 62Z" fill={camel} {...EDGE} />
    <Path d="M15 0L27 7L31 24L24 26L29 33L7 66Q9 24 15 0Z" fill={camel} {...EDGE} strokeOpacity={0.4} />
    <Path d="M22 96H42V116Q32 121 22 116ZM22 102H42M58 112L77 107" {...SEAM} />
    <Circle cx={14} cy={78} r={2.2} fill={brown} />
    <Circle cx={14} cy={96} r={2.2} fill={brown} />
  </Mirrored>
);

const JEANS = (
  <Mirrored x={280} y={44}>
    <Path d="M-.3 0H33Q41 34 41 64L46 214H9L1 72H-.3Z" fill={denim} />
    <Path
      d="M0 0H33Q41 34 41 64L46 214H9L1 72M0 10V72M0 10H35M19 10Q21 29 38 30M9 204H45M23 84L27 196"
      {...SEAM}
    />
    <Path d="M0 5H34" stroke={brown} strokeWidth={6} />
    <Path d="M0 1H5V9H0" fill="none" stroke={cream} strokeWidth={1.6} />
    <Path d="M21 0V11" stroke={denim} strokeWidth={3.5} />
  </Mirrored>
);

const BAG = (
  <Mirrored x={60} y={218}>
    <Path d="M0 0Q13 0 14 17" fill="none" stroke={burgundy} strokeWidth={2.6} />
    <Path d="M-.3 15H23Q26 15 26.5 19L29 41Q29 46 24 46H-.3Z" fill={burgundy} />
    <Path d="M0 33Q20 33 26 22" fill="none" stroke={white} strokeOpacity={0.25} />
    <Circle cx={0} cy={33} r={2.8} fill={camel} />
  </Mirrored>
);

const sneaker = (x: number, y: number): ReactElement => (
  <G transform={`translate(${x} ${y})`}>
    <Path d="M2 4Q12 12 24 1L28 0Q40 13 58 17Q72 19 73 28H0Q-1 14 2 4Z" fill={white} {...EDGE} />
    <Path d="M2 4Q6 8 11 8L9 19H0Q0 10 2 4Z" fill={navy} />
    <Path d="M31 5L27 10M37 9L33 14M43 12L39 17M58 17Q54 22 56 28" {...SEAM} />
    <Rect x={-1} y={27} width={75} height={7} rx={3} fill={cream} {...EDGE} />
  </G>
);

/** A scanned outfit, which shows what the app does before a word is read. */
export function WelcomePicture(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const height = Math.max(SMALLEST_HEIGHT, useWindowDimensions().height - ROOM_FOR_FORM);
  return (
    <View aria-hidden style={styles.ground}>
      <DirectionView leftToRight style={[styles.canvas, { maxWidth: (height * WIDTH) / HEIGHT }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {JACKET}
          {JEANS}
          {BAG}
          {sneaker(128, 210)}
          {sneaker(116, 234)}
          {FOUND.map(({ category, ...box }) => (
            <Rect
              key={category}
              {...box}
              rx={radius.small}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
        </Svg>
        {FOUND.map(({ category, x, y }) => (
          <View
            key={category}
            style={[styles.tag, { start: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%` }]}
          >
            <Badge tone="accent" label={t(`garments.category.${category}`)} />
          </View>
        ))}
      </DirectionView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { alignItems: 'center', borderRadius: radius.sheet, backgroundColor: colors.backdrop },
  canvas: { width: '100%', aspectRatio: WIDTH / HEIGHT },
  tag: { position: 'absolute', marginTop: -12, marginStart: 8 },
}));
