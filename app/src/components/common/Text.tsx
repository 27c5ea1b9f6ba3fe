import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps, type TextStyle } from 'react-native';
import { useRightToLeft } from '../../i18n';
import { typeScale, useColors, type Colors, type TypeVariant } from '../../styles/theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: keyof Colors;
  centered?: boolean;
}

export function useTextStyle(variant: TypeVariant, color: keyof Colors = 'text'): TextStyle {
  const rightToLeft = useRightToLeft();
  const { weight, ...font } = typeScale[variant];
  // Phones mirror 'left' by themselves, and pick a weight by the family's name.
  const platform: TextStyle =
    Platform.OS === 'web'
      ? { textAlign: rightToLeft ? 'right' : 'left', fontWeight: weight }
      : { textAlign: 'left' };
  return { ...font, ...platform, color: useColors()[color] };
}

export function Text({ variant = 'body', color, centered, style, ...props }: Props): ReactElement {
  const role = variant === 'title' ? 'heading' : undefined;
  return (
    <NativeText
      role={role}
      {...props}
      style={[useTextStyle(variant, color), centered && { textAlign: 'center' }, style]}
    />
  );
}
