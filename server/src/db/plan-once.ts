import { sql } from 'kysely';

export const PLAN_ONCE_MARK = '/* plan once */';

/**
 * At the end of a statement, it has PostgreSQL keep the plan, which often takes longer to make than
 * to run. The text must name its columns, since a migration would change `*`.
 */
export const planOnce = sql.raw(PLAN_ONCE_MARK);
