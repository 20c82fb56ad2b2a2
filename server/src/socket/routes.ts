import type { Api } from '../http/api';

export function registerSocket(_api: Api): void {}
