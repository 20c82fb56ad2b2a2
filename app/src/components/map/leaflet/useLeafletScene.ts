import { useColors, useScheme } from '../../../libs/theme';
import { useOnline } from '../../../services/api/connection';
import type { MapScene } from '../scene';
import { tileUrl } from '../tileUrl';
import type { LeafletScene } from './createMap';

/** Leaflet may run in a page of its own, so it is handed all that it needs from the app. */
export function useLeafletScene(content: Omit<MapScene, 'camera'>): LeafletScene {
  const theme = useScheme();
  return { ...content, theme, colors: useColors(), online: useOnline(), tileUrl: tileUrl(theme) };
}
