import { workerData } from 'piscina';
import { createRenderer, type MapSources } from './render/renderer';

export default createRenderer(workerData as MapSources);
