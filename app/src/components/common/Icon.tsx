import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useRightToLeft } from '../../i18n';
import { useColors, type Colors } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

const POINTS_ALONG_THE_LINE = /^(arrow|chevron)-(left|right)$|^(send|logout|undo|open-in-new)/;

export function Icon({ name, size = 24, color = 'text' }: Props): ReactElement {
  const mirrored = useRightToLeft() && POINTS_ALONG_THE_LINE.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
