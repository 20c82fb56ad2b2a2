import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { MapSurfaceProps } from '../scene';
import { createMap, type LeafletMap } from './createMap';
import { useLeafletScene } from './useLeafletScene';

export default function BrowserMap({ camera, onEvent, ...content }: MapSurfaceProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<LeafletMap>(null);
  const scene = useLeafletScene(content);
  const report = useEffectEvent(onEvent);

  useEffect(() => {
    if (!element.current) return;
    map.current = createMap(element.current, event => report(event));
    return map.current.remove;
  }, []);
  useEffect(() => map.current?.look(camera), [camera]);
  useEffect(() => map.current?.show(scene));

  return <div ref={element} />;
}
