import { sql } from 'kysely';

export const PLAN_ONCE_MARK = '/* plan once */';

/**
 * Ends a busy query. PostgreSQL then keeps its plan, which often takes longer to make than to run,
 * and SQLite the shape of its rows. It must name its columns, since a migration would change `*`.
 */
export const planOnce = sql.raw(PLAN_ONCE_MARK);
