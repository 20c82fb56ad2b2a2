import { photoUrl } from './api/address';

/** Empties the cache that the service worker fills. */
export async function clearPhotoCache(): Promise<void> {
  await window.caches?.delete('photos');
}

export function keepPhotosOffline(keys: string[]): void {
  for (const key of keys) new Image().src = photoUrl(key, true);
}
