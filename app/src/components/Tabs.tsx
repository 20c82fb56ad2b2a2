import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, readable, space } from '../libs/theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<Key extends string> {
  tabs: readonly { key: Key; label: string; badge?: number }[];
  value: Key;
  onChange: (key: Key) => void;
}

export function Tabs<Key extends string>({ tabs, value, onChange }: TabsProps<Key>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" style={[styles.fill, styles.list]}>
        {tabs.map(({ key, label, badge = 0 }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={[styles.fill, styles.tab, key === value && styles.selected]}
          >
            <Text variant="cardTitle" color={key === value ? 'title' : 'muted'}>
              {label}
            </Text>
            <CountBadge count={badge} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    ...readable,
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  fill: { flexGrow: 1 },
  list: { flexDirection: 'row' },
  tab: {
    minHeight: 48,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accentFill },
}));
