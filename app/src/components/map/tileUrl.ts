import { routeUrl, type MapTheme } from '@giveaway/core';
import { serverUrl } from '../../services/api/address';

/** With `{z}`, `{x}` and `{y}` for the map to fill in. */
export function tileUrl(theme: MapTheme): string {
  return serverUrl() + decodeURI(routeUrl('mapTile', { theme, z: '{z}', x: '{x}', y: '{y}' }));
}
