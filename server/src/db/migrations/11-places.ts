import type { Migrating } from '../columns';

export async function createPlaces(_migrating: Migrating): Promise<void> {}
