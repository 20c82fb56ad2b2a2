import type { Api } from '../http/api';

export function registerLinks(_api: Api): void {}
