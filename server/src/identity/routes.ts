import type { Api } from '../http/api';

export function registerIdentity(_api: Api): void {}
