import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { artwork } from '../libs/theme';

/** A heart above an open box. */
export const HEART =
  'M32 29c-7-4.6-10.5-8-10.5-12a5.6 5.6 0 0 1 10.5-2.7A5.6 5.6 0 0 1 42.5 17c0 4-3.5 7.4-10.5 12Z';
const BOX = 'M17 32h30l7 8h-7v9a4 4 0 0 1-4 4H21a4 4 0 0 1-4-4v-9h-7Z';

export function Logo({ size }: { size: number }): ReactElement {
  const { warm, paper, ink } = artwork.light;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={warm} />
      <Path d={HEART} fill={paper} />
      <Path d={BOX} fill={ink} />
    </Svg>
  );
}
