import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, shrunkSize } from './size';

export interface PhotoFile {
  bytes: number;
  /** What FormData takes. */
  part: Blob;
}

// Only names are ever stored, since iOS moves the app's folder with every update.
const folderOf = (accountId: string): string => `${DocumentDirectoryPath}/photos/${accountId}`;
const pathOf = (accountId: string, key: string): string => `${folderOf(accountId)}/${key}.jpg`;

async function remove(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    held.push(original);
    const small = await context.resize(shrunkSize(original)).renderAsync();
    held.push(small);
    return (await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded photo takes some 50 MB, too much to leave to the garbage collector.
    for (const image of held) image.release();
  }
}

/** Copies a photo out of the cache, which the system may empty. One it cannot decode stays as it is. */
export async function saveFile(accountId: string, key: string, uri: string): Promise<void> {
  const source = await shrink(uri).catch(() => uri);
  await mkdir(folderOf(accountId), { NSURLIsExcludedFromBackupKey: true });
  await copyFile(source, pathOf(accountId, key));
  if (source !== uri) await remove(source);
}

export async function previewUri(accountId: string, key: string): Promise<string | undefined> {
  const path = pathOf(accountId, key);
  return (await exists(path)) ? `file://${path}` : undefined;
}

export async function readFile(accountId: string, key: string): Promise<PhotoFile | undefined> {
  const uri = await previewUri(accountId, key);
  if (!uri) return undefined;
  // React Native's FormData streams a file that is described like this.
  const part = { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
  return { bytes: (await stat(pathOf(accountId, key))).size, part };
}

export function removeFile(accountId: string, key: string): Promise<void> {
  return remove(pathOf(accountId, key));
}

export function removeAllFiles(accountId: string): Promise<void> {
  return remove(folderOf(accountId));
}
