import type { Api } from '../http/api';

export function registerGroups(_api: Api): void {}
