import type { Api } from '../http/api';

export function registerPrivacy(_api: Api): void {}
