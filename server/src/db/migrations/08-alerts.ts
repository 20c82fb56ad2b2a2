import type { Migrating } from '../columns';

export async function createAlerts(_migrating: Migrating): Promise<void> {}
