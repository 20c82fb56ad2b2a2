import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

// A link that arrives before sign-in waits here until there are screens to open it in.
let waiting: Promise<string | null> = Linking.getInitialURL();
let open: ((url: string) => void) | undefined;

Linking.addEventListener('url', ({ url }) => {
  if (open) open(url);
  else waiting = Promise.resolve(url);
});

export const linkSource: Omit<LinkingOptions<object>, 'config'> = {
  prefixes: ['giveaway://', 'giveaway-staging://', 'https://*'],
  getInitialURL() {
    const url = waiting;
    waiting = Promise.resolve(null);
    return url;
  },
  subscribe(listener) {
    open = listener;
    return () => (open = undefined);
  },
};
