import type { Api } from '../http/api';

export function registerSwaps(_api: Api): void {}
