import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useRightToLeft } from '../../i18n';

interface Props extends ViewProps {
  /** For what never mirrors, such as boxes on a photo. */
  leftToRight?: boolean;
}

/** Sets which side `start` and `end` mean inside it. */
export function DirectionView({ leftToRight, style, ...props }: Props): ReactElement {
  const direction = useRightToLeft() && !leftToRight ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? (
    <View {...props} {...{ dir: direction }} style={style} />
  ) : (
    <View {...props} style={[style, { direction }]} />
  );
}
