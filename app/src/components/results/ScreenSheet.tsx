import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Sheet } from '../common/Sheet';

/** A sheet that steps aside while another screen covers its own, and is there again afterwards. */
export function ScreenSheet(props: ComponentProps<typeof Sheet>): ReactElement | null {
  return useIsFocused() ? <Sheet {...props} /> : null;
}
