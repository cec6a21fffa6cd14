import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { DB } from '../../database/schema.ts';

/** True for a row of `users` that someone can sign in to. */
export function isLinked(): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'users'>();
  return eb.exists(eb.selectFrom('identities').select('userId').whereRef('identities.userId', '=', 'users.id'));
}
