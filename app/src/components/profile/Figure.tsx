import type { BodyType } from '@outfit/contract';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/theme';

/** Half the width at each height. */
const SHAPES: Record<BodyType, { shoulders: number; waist: number; hips: number }> = {
  rectangle: { shoulders: 16, waist: 14.5, hips: 15.5 },
  triangle: { shoulders: 13, waist: 12, hips: 21 },
  inverted_triangle: { shoulders: 22, waist: 13, hips: 13 },
  hourglass: { shoulders: 18.5, waist: 9.5, hips: 19.5 },
  oval: { shoulders: 15, waist: 21, hips: 17 },
};

/** A tailor's dummy of that shape. */
export function Figure({ bodyType }: { bodyType: BodyType }): ReactElement {
  const colors = useColors();
  const { shoulders, waist, hips } = SHAPES[bodyType];
  const side = (sign: number): string => {
    const [neck, top, middle, low] = [sign * 4.5, sign * shoulders, sign * waist, sign * hips];
    return `M0 4H${neck}Q${neck} 10 ${neck * 1.6} 11.5Q${top} 13 ${top} 19C${top} 28 ${middle} 30 ${middle} 39C${middle} 47 ${low} 49 ${low} 59Q${low} 64 ${low * 0.92} 65H0Z`;
  };
  return (
    <Svg aria-hidden width={56} height={80} viewBox="-28 0 56 80">
      <Path d={side(1) + side(-1)} fill={colors.muted} />
      <Path d="M0 2V78M-9 78H9" stroke={colors.muted} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}
