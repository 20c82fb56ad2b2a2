import type { Api } from '../http/api';

export function registerPages(_api: Api): void {}
