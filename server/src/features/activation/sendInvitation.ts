import type { Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../gymTime.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { lockUsers } from '../users/lockUsers.ts';
import { createActivationCode } from './activationCodes.ts';
import { isLinked } from './isLinked.ts';

/** Creates the code as it is mailed, so that no job payload holds one. A code shown at the desk stays valid. */
export async function sendInvitation({ database, clock, mailer }: Dependencies, userId: string): Promise<void> {
  const gym = await getGymContext(database, clock);
  const mail = await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const member = await transaction
      .selectFrom('users')
      .innerJoin('activationInvitations', 'activationInvitations.userId', 'users.id')
      .select(['firstName', 'email'])
      .where('id', '=', userId)
      .where('role', '=', 'member')
      .where('sentAt', 'is', null)
      .where((eb) => eb.not(isLinked()))
      .executeTakeFirst();
    if (!member?.email) {
      return null;
    }

    const { code, expiresAt } = await createActivationCode(
      transaction,
      { userId, purpose: 'firstLink', issuerId: null },
      gym,
    );
    const paragraphs = [
      `Hello ${member.firstName},`,
      `Your membership at ${gym.settings.name} is ready in our app, where you can book classes and open the door.`,
      `Install the ${gym.settings.name} app, sign in, tap "Already a member?" and enter this code:`,
      code,
      `It works once, until ${formatDate(expiresAt.slice(0, 10))}. Do not share it. Reception can give you a new one.`,
    ];
    return {
      to: member.email,
      senderName: gym.settings.name,
      subject: `Your activation code for ${gym.settings.name}`,
      text: paragraphs.join('\n\n'),
    };
  });

  if (mail) {
    await mailer.sendMail(mail);
    await database.updateTable('activationInvitations').set({ sentAt: gym.now }).where('userId', '=', userId).execute();
  }
}
