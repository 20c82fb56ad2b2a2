import type { Api } from '../http/api';

export function registerSafety(_api: Api): void {}
