import { zxyToTileId } from 'pmtiles';

const HEADER_BYTES = 127;
const EXTENT = 4096;
const [LINE, POLYGON] = [2, 3];

function varint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}
const number = (field, value) => [field * 8, ...varint(value)];
const bytes = (field, content) => [field * 8 + 2, ...varint(content.length), ...content];
const text = (field, value) => bytes(field, [...Buffer.from(value)]);
const zigzag = value => (value << 1) ^ (value >> 31);

/** A vector tile layer with one feature, drawn from a start by relative steps. */
function layer(name, type, [start, ...steps], properties) {
  const commands = [9, ...start.map(zigzag), steps.length * 8 + 2, ...steps.flat().map(zigzag)];
  const geometry = type === POLYGON ? [...commands, 15] : commands;
  const entries = Object.entries(properties);
  const tags = entries.flatMap((_, index) => [index, index]);
  return bytes(3, [
    ...number(15, 2),
    ...text(1, name),
    ...bytes(2, [...bytes(2, tags), ...number(3, type), ...bytes(4, geometry.flatMap(varint))]),
    ...entries.flatMap(([key]) => text(3, key)),
    ...entries.flatMap(([, value]) => bytes(4, text(1, value))),
    ...number(5, EXTENT),
  ]);
}

/** A PMTiles file of one tile: land, with a named main road across its northern half. */
export function streetArchive(
  { z, x, y },
  { tileType = 1, layers = ['earth', 'roads'], bounds = [] } = {},
) {
  const square = [
    [0, 0],
    [EXTENT, 0],
    [0, EXTENT],
    [-EXTENT, 0],
  ];
  const road = [
    [0, EXTENT / 4],
    [EXTENT, 0],
  ];
  const tile = Buffer.from([
    ...layer('earth', POLYGON, square, { kind: 'earth' }),
    ...layer('roads', LINE, road, { kind: 'major_road', name: 'Müllerstraße' }),
  ]);
  const directory = Buffer.from([1, zxyToTileId(z, x, y), 1, tile.length, 1].flatMap(varint));
  const metadata = Buffer.from(JSON.stringify({ vector_layers: layers.map(id => ({ id })) }));

  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTES;
  [directory, metadata, Buffer.alloc(0), tile].forEach((part, index) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + index * 16);
    header.writeBigUInt64LE(BigInt(part.length), 16 + index * 16);
    offset += part.length;
  });
  const uncompressed = 1;
  header.set([uncompressed, uncompressed, tileType, z, z], 97);
  bounds.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return Buffer.concat([header, directory, metadata, tile]);
}
