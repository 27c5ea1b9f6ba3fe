import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_SIZE } from '../../styles/theme';
import { Pill, PillGroup } from './Pill';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T | null | undefined;
  nameOf(option: T): string;
  onChange(option: T): void;
}

/** A field's label over controls that are not a text box. */
export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={fixed.labelled}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** One choice among pills. */
export function Choices<T extends string>({
  label,
  options,
  value,
  nameOf,
  onChange,
  swatchOf,
}: Props<T> & { swatchOf?(option: T): string }): ReactElement {
  return (
    <Labelled label={label}>
      <PillGroup>
        {options.map((option) => (
          <Pill
            key={option}
            label={nameOf(option)}
            swatch={swatchOf?.(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </PillGroup>
    </Labelled>
  );
}

/** One choice among a few equal parts of a bar. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {options.map((option) => (
        <Touch
          key={option}
          role="radio"
          label={nameOf(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.chosen]}
        >
          <Text variant="label" color={option === value ? 'onInverse' : 'muted'} centered>
            {nameOf(option)}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const fixed = StyleSheet.create({ labelled: { gap: space.xs } });

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderRadius: radius.tile, backgroundColor: colors.tile },
  segment: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: colors.tile,
  },
  chosen: { backgroundColor: colors.inverse },
}));
