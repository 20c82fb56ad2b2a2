import type { Migrating } from '../columns';

export async function createHandover(_migrating: Migrating): Promise<void> {}
