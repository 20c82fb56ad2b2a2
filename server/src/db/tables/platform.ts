import type { Generated } from 'kysely';

export interface PlatformTables {
  secrets: { name: string; value: string };
  jobs: { id: string; name: string; payload: string; runAt: number; attempts: Generated<number> };
}
