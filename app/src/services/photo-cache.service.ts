import { Image } from 'expo-image';

export async function clearPhotoCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
