import type { MapEvent } from '../scene';
import { createMap } from './createMap';

export type PageEvent = MapEvent | { type: 'loaded' };

declare const ReactNativeWebView: { postMessage(message: string): void };

const tellApp = (event: PageEvent): void => ReactNativeWebView.postMessage(JSON.stringify(event));

// The script of the page that WebViewMap shows.
const element = document.body.appendChild(document.createElement('div'));
Object.assign(window, { giveawayMap: createMap(element, tellApp) });
tellApp({ type: 'loaded' });
