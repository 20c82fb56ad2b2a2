import type { Api } from '../http/api';

export function registerModeration(_api: Api): void {}
