import type { Migrating } from '../columns';

export async function createTrust(_migrating: Migrating): Promise<void> {}
