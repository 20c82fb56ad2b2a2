import type { Api } from '../http/api';

export function registerSearch(_api: Api): void {}
