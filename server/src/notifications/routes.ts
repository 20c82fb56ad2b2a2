import type { Api } from '../http/api';

export function registerNotifications(_api: Api): void {}
