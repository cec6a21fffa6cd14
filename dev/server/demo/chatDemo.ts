import type { ChatSide } from '@gym/server/features/chat/chatSide';
import { markMessagesRead } from '@gym/server/features/chat/markMessagesRead';
import { sendMessage } from '@gym/server/features/chat/sendMessage';
import { subMinutes } from 'date-fns/subMinutes';
import { pickCyclically, type DemoGym } from './demoGym.ts';

/** Who writes (0 is the member, 1 the peer), how many minutes ago, and what. A writer has read what came before. */
type Line = [writerIndex: 0 | 1, ageMinutes: number, text: string];

async function createChat(gym: DemoGym, memberId: string, peerId: string | null, lines: Line[]): Promise<void> {
  for (const [index, [writerIndex, ageMinutes, text]] of lines.entries()) {
    const dependencies = { ...gym.dependencies, clock: { now: () => subMinutes(gym.now, ageMinutes) } };
    const side: ChatSide = writerIndex === 0 ? { ownerId: memberId, peerId } : { ownerId: peerId, peerId: memberId };
    const actor = { id: side.ownerId ?? gym.personaIds.staff, role: 'member', authSessionId: '' } as const;
    await markMessagesRead(dependencies, side, index);
    await sendMessage(dependencies, actor, side, { id: crypto.randomUUID(), text, imageId: null });
  }
}

export async function loadChatDemo(gym: DemoGym): Promise<void> {
  const { credits, unlimited, expired, trainer } = gym.personaIds;
  const publicMembers = await gym.dependencies.database
    .selectFrom('users')
    .select('id')
    .where(
      'id',
      'in',
      gym.members.map((member) => member.id),
    )
    .where('isProfilePublic', '=', true)
    .orderBy('memberNumber')
    .execute();
  const getMemberId = (index: number): string => pickCyclically(publicMembers, index).id;

  await createChat(gym, credits, getMemberId(0), [
    [0, 2900, 'Which shoes do you use for spinning?'],
    [1, 2880, 'Any with SPD cleats. The desk lends them too.'],
    [0, 2875, 'Perfect, thanks!'],
  ]);
  await createChat(gym, credits, trainer, [
    [1, 1300, 'Great work today. Keep the hips level in warrior three.'],
    [0, 1280, 'Thanks! I will practise at home.'],
  ]);
  await createChat(gym, expired, null, [
    [0, 190, 'My membership ran out last week. Do I keep the same price if I renew?'],
  ]);
  await createChat(gym, getMemberId(4), null, [[0, 75, 'Can I bring a friend on Saturday?']]);
  await createChat(gym, credits, unlimited, [
    [0, 1450, 'Congratulations on the deadlift!'],
    [1, 1440, 'Thank you! Eight months of Tuesdays.'],
    [1, 42, 'Are you coming to spinning?'],
    [1, 41, 'I can save you a bike at the front.'],
  ]);
  await createChat(gym, credits, null, [
    [0, 29, 'Hi! I think I left a blue bottle in Studio 2 last night.'],
    [1, 22, 'Is it a steel one with a white band?'],
    [1, 21, 'We will keep it at the desk for you.'],
    [0, 12, 'That is the one, thank you!'],
  ]);
  await markMessagesRead(gym.dependencies, { ownerId: null, peerId: credits }, 4);
}
