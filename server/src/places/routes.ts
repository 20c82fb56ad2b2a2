import type { Api } from '../http/api';

export function registerPlaces(_api: Api): void {}
