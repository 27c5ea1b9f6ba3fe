import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { onBackButton } from '../../services/backButton';
import { Sheet } from '../common/Sheet';

/** A sheet that steps aside while another screen covers its own, and is there again afterwards. */
export function ScreenSheet(props: ComponentProps<typeof Sheet>): ReactElement | null {
  const focused = useIsFocused();
  // Meanwhile it holds its place in the browser's history.
  useEffect(() => (focused ? undefined : onBackButton(() => false)), [focused]);
  return focused ? <Sheet {...props} /> : null;
}
