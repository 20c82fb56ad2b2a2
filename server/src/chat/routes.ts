import type { Api } from '../http/api';

export function registerChat(_api: Api): void {}
