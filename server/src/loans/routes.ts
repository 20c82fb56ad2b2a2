import type { Api } from '../http/api';

export function registerLoans(_api: Api): void {}
