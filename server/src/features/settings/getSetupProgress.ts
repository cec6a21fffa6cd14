import type { SetupProgress } from '@gym/contract/settings';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';

export async function getSetupProgress({ database, clock }: Dependencies): Promise<SetupProgress> {
  const { rows } = await sql<SetupProgress>`
    select
      name as gym_name,
      address <> '' and latitude is not null and longitude is not null as has_details,
      jsonb_array_length(opening_hours) as open_day_count,
      terms_version,
      (select count(*) from rooms where archived_at is null) as room_count,
      (select count(*) from class_types where archived_at is null) as class_type_count,
      (select count(*) from plans where archived_at is null) as plan_count,
      (select count(*) from users where role <> 'member' and deleted_at is null) as employee_count,
      exists (select from sessions where status = 'scheduled' and starts_at > ${clock.now()}) as has_upcoming_session,
      (select count(*) from readers where revoked_at is null) as reader_count,
      (select count(*) from users where role = 'member' and deleted_at is null) as member_count,
      exists (select from imported_member_keys) as has_imported_members,
      exists (select from activation_invitations) as has_invitations
    from gym_settings`.execute(database);

  const [progress] = rows;
  if (!progress) {
    throw new Error('gym_settings has no row');
  }
  return progress;
}
