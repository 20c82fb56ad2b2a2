import type { Api } from '../http/api';

export function registerLimits(_api: Api): void {}
