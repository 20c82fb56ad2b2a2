import type { Migrating } from '../columns';

export async function createSharing(_migrating: Migrating): Promise<void> {}
