import { open } from 'node:fs/promises';
import { PMTiles, TileType, type Header, type RangeResponse } from 'pmtiles';
import { SettingError } from '../platform/settings';

export interface StreetFile {
  archive: PMTiles;
  header: Header;
}

async function readRange(path: string, offset: number, length: number): Promise<RangeResponse> {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return { data: buffer.buffer.slice(0, bytesRead) };
  } finally {
    await file.close();
  }
}

export async function openStreetFile(path: string): Promise<StreetFile> {
  const archive = new PMTiles({
    getKey: () => path,
    getBytes: (offset, length) => readRange(path, offset, length),
  });
  return { archive, header: await archive.getHeader() };
}

/** Says what keeps the file from being drawn, as the end of a sentence about it. */
async function faultOf(path: string): Promise<string | undefined> {
  try {
    const { archive, header } = await openStreetFile(path);
    if (header.tileType !== TileType.Mvt) return 'holds pictures, not vector tiles';
    const end = header.tileDataOffset + (header.tileDataLength ?? 0);
    if ((await readRange(path, end - 1, 1)).data.byteLength === 0) return 'is cut short';
    const metadata = (await archive.getMetadata()) as { vector_layers?: { id: string }[] };
    const layers = metadata.vector_layers?.map(layer => layer.id) ?? [];
    if (!layers.includes('earth')) return 'does not have the layers of the Protomaps basemap';
    return undefined;
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') return 'does not exist';
    return syscall ? `cannot be read (${code})` : 'is not a PMTiles file';
  }
}

export async function checkedStreetFile(path: string | undefined): Promise<string | undefined> {
  const fault = path && (await faultOf(path));
  if (fault) throw new SettingError('MAP_FILE', `${path} ${fault}`);
  return path;
}
