import { sql, type RawBuilder } from 'kysely';

/** True for a row of `memberships` that is the member's last period. */
export function hasNoRenewal(): RawBuilder<boolean> {
  return sql`not exists (
    select from memberships as renewals
    where renewals.user_id = memberships.user_id and renewals.ends_on > memberships.ends_on
  )`;
}
