import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useRightToLeft } from '../../i18n';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { Text, useTextStyle } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** For a search or message box whose purpose is plain; screen readers still hear the label. */
  hideLabel?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, style, onFocus, onBlur, ...props }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const { lineHeight: _lineHeight, ...font } = useTextStyle('body');
  const rightToLeft = useRightToLeft();
  // Browsers take an empty box as left to right, and would put the hint's closing mark at its start.
  const placeholder =
    rightToLeft && props.placeholder ? `\u2067${props.placeholder}\u2069` : props.placeholder;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <TextInput
        {...props}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          font,
          { textAlign: rightToLeft ? 'right' : 'left' },
          styles.input,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.md - 2,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderColor: colors.tile,
    backgroundColor: colors.tile,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.muted },
  invalid: { borderColor: colors.danger },
}));
