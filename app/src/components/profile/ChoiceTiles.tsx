import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';

interface Props<Value> {
  options: readonly Value[];
  /** A list where several can be on together. */
  selected: string[] | Value | null | undefined;
  columns: number;
  label(value: Value): string;
  picture(value: Value): ReactNode;
  onPress(value: Value): void;
}

const NARROW_BELOW = 360;

/** Answers that are easier to recognise from a picture than from a word. */
export function ChoiceTiles<Value extends string>({
  options,
  selected,
  columns,
  label,
  picture,
  onPress,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const narrow = useWindowDimensions().width < NARROW_BELOW;
  const multiple = Array.isArray(selected);
  return (
    <View style={styles.grid}>
      {options.map((value) => {
        const on = multiple ? selected.includes(value) : selected === value;
        return (
          <View key={value} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Touch
              label={label(value)}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={on}
              onPress={() => onPress(value)}
              style={[styles.tile, on && styles.on]}
            >
              {picture(value)}
              <Text variant={narrow ? 'caption' : 'label'} centered style={styles.name}>
                {label(value)}
              </Text>
              {on && (
                <View style={styles.tick}>
                  <Icon name="check" size={14} color="onAccent" />
                </View>
              )}
            </Touch>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.tile,
    backgroundColor: colors.tile,
  },
  name: { maxWidth: '100%' },
  on: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: 4,
    end: 4,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
