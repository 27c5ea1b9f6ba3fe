import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null for a card of several lines, which is named by the words that it shows. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

export function Touch({ label, style, role = 'button', ...props }: TouchProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label ?? undefined}
      style={({ pressed }) => [style, props.disabled ? { opacity: 0.45 } : pressed && { opacity: 0.6 }]}
    />
  );
}
