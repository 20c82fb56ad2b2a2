import { StyleSheet, useColorScheme } from 'react-native';
import { useSettings } from '../../stores/settings.store';
import { palettes, type Colors, type Scheme } from './tokens';

export * from './tokens';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const chosen = useSettings(settings => settings.theme);
  return chosen === 'system' ? system : chosen;
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Turns styles that depend on colours into a hook which follows the theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
