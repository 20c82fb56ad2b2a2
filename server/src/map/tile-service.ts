import { ApiError } from '@giveaway/core';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import type { MapSources } from './render/renderer';
import type { Tile } from './render/tile';

const CACHE_BYTES = 48 * 1024 * 1024;
const IDLE_MS = 120_000;
const MAX_WAITING = 400;

/** Draws tiles in a thread that exists only while the map is in use, and keeps the recent ones. */
export class TileService {
  private pool?: Piscina<Tile, Uint8Array>;
  private readonly cache = new LRUCache<string, Buffer, Tile>({
    maxSize: CACHE_BYTES,
    sizeCalculation: png => png.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => this.render(context),
  });

  constructor(
    private readonly workerFile: string,
    private readonly sources: MapSources,
  ) {}

  /** Requests for a tile that is being drawn share that drawing. */
  get(tile: Tile): Promise<Buffer> {
    return this.cache.forceFetch(`${tile.theme}/${tile.z}/${tile.x}/${tile.y}`, { context: tile });
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
  }

  private async render(tile: Tile): Promise<Buffer> {
    this.pool ??= new Piscina({
      filename: this.workerFile,
      workerData: this.sources,
      minThreads: 0,
      maxThreads: 1,
      // One tile is drawn while the one before it is compressed.
      concurrentTasksPerWorker: 2,
      idleTimeout: IDLE_MS,
    });
    if (this.pool.queueSize >= MAX_WAITING) throw new ApiError('too_fast');
    return Buffer.from(await this.pool.run(tile));
  }
}
