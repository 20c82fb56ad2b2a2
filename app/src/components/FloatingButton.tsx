import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { raised, space } from '../libs/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** Lists and grids end with enough room to scroll clear of it. */
export function FloatingButton({ icon = 'plus', ...rest }: FloatingButtonProps): ReactElement {
  return (
    <IconButton {...rest} icon={icon} fill="accentFill" color="onAccentFill" style={styles.disc} />
  );
}

const styles = StyleSheet.create({
  disc: {
    ...raised,
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
  },
});
