import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { radius, space, themedStyles } from '../../styles/theme';
import { useSystemBack } from '../../utils/useSystemBack';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  choices: { label: string; icon: IconName; onPress(): void }[];
}

const SIZE = 60;
const CHOICE_SIZE = 48;

/** What a list must leave free at its foot, so that its last row is not under the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * space.edge;

/** The round button at a screen's foot, which fans out into its choices. */
export function AddButton({ label, choices }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  useSystemBack(open && close);
  return (
    <>
      {open && (
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={[StyleSheet.absoluteFill, styles.veil]} />
      )}
      <View style={styles.corner}>
        <Touch
          label={open ? t('common.close') : label}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={styles.main}
        >
          <Icon name={open ? 'close' : 'plus'} size={28} color="onAccent" />
        </Touch>
        {open &&
          choices.map((choice, index) => (
            <Animated.View key={choice.label} entering={FadeInDown.duration(120 + 40 * index)}>
              <Touch
                label={choice.label}
                style={styles.choice}
                onPress={() => {
                  close();
                  choice.onPress();
                }}
              >
                <Text variant="strong" style={styles.name}>
                  {choice.label}
                </Text>
                <View style={styles.disc}>
                  <Icon name={choice.icon} color="onAccent" />
                </View>
              </Touch>
            </Animated.View>
          ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  veil: { backgroundColor: colors.screen, opacity: 0.96 },
  corner: {
    position: 'absolute',
    bottom: space.edge,
    start: space.edge,
    end: space.edge,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  main: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginEnd: (SIZE - CHOICE_SIZE) / 2 },
  name: { flexShrink: 1 },
  disc: {
    width: CHOICE_SIZE,
    height: CHOICE_SIZE,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
