import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  end?: ReactNode;
  danger?: boolean;
  onPress?(): void;
}

/** A tile with a round icon, for menus and settings. */
export function Row({ title, detail, icon, end, danger, onPress }: Props): ReactElement {
  const styles = useStyles();
  const ink = danger ? 'danger' : 'text';
  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color={ink} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined && onPress ? <Icon name="chevron-right" color="muted" /> : end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touch label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  icon: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.screen,
  },
  words: { flex: 1 },
}));
