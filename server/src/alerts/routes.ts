import type { Api } from '../http/api';

export function registerAlerts(_api: Api): void {}
