import { clusterAt } from '../../src/screens/Map/cluster';

const at = (lng, lat = 0) => ({ point: { lat, lng } });
const sizes = (items, zoom) => clusterAt(items, zoom).map(cluster => cluster.length);

test('markers that would overlap gather, and part again closer up', () => {
  const items = [at(10), at(10.001), at(10, 0.001), at(11)];
  expect(sizes(items, 4)).toEqual([4]);
  expect(sizes(items, 12)).toEqual([3, 1]);
  expect(sizes(items, 17)).toEqual([1, 1, 1, 1]);
});

test('neighbours across ±180° gather too', () => {
  expect(sizes([at(179.999), at(-179.999)], 12)).toEqual([2]);
});
