import type { Migrating } from '../columns';

export async function createSearch(_migrating: Migrating): Promise<void> {}
