import { sql } from 'kysely';
import { database } from '../../testServer.ts';

// These tables record refused attempts too.
const ATTEMPT_TABLES = ['access_events', 'activation_attempts'];

/** Differs after any row is inserted, changed or deleted. */
export async function getDatabaseChecksum() {
  const { rows } = await sql`
    select md5(string_agg(query_to_xml(format('table %I', tablename), false, false, '')::text, '' order by tablename)) as checksum
    from pg_tables where schemaname = 'public' and tablename <> all(${ATTEMPT_TABLES})`.execute(database);
  return rows[0].checksum;
}
