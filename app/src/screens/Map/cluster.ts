import { mercatorX, mercatorY, type Point } from '@giveaway/core';
import { TILE_POINTS } from '../../components/map/scene';
import { size } from '../../libs/theme/tokens';

export type Cluster<Item> = [first: Item, ...others: Item[]];

/**
 * Gathers items whose markers would overlap. A cluster stands where its first item does, so no
 * two touch, and every marker keeps a whole touch target.
 */
export function clusterAt<Item extends { point: Point }>(
  items: Item[],
  zoom: number,
): Cluster<Item>[] {
  const reach = size.touch / (TILE_POINTS * 2 ** zoom);
  const clusters: { x: number; y: number; members: Cluster<Item> }[] = [];
  for (const item of items) {
    const x = mercatorX(item.point.lng);
    const y = mercatorY(item.point.lat);
    const near = clusters.find(cluster => {
      const across = Math.abs(cluster.x - x);
      return Math.min(across, 1 - across) < reach && Math.abs(cluster.y - y) < reach;
    });
    if (near) near.members.push(item);
    else clusters.push({ x, y, members: [item] });
  }
  return clusters.map(cluster => cluster.members);
}
