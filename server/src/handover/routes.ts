import type { Api } from '../http/api';

export function registerHandover(_api: Api): void {}
