import type { Api } from '../http/api';

export function registerMap(_api: Api): void {}
