import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { AchievementKind } from '@gym/contract/achievements';
import type { ArtworkName } from '@gym/contract/common';
import { attachImages } from '@gym/server/features/media/attachImages';
import { storeImage } from '@gym/server/features/media/storeImage';
import { reportContent } from '@gym/server/features/moderation/reportContent';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { pickCyclically, type DemoGym } from './demoGym.ts';

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/assets/artwork');

interface DemoPost {
  authorId: string;
  hoursAgo: number;
  text: string;
  likeCount: number;
  photos?: ArtworkName[];
  comments?: string[];
  achievementKind?: AchievementKind;
  achievementCount?: number;
  isNews?: boolean;
  isPinned?: boolean;
}

function getMemberId({ members }: DemoGym, index: number): string {
  return pickCyclically(members, index).id;
}

/** Oldest first, the order of their sequence numbers. */
function getDemoPosts(gym: DemoGym): DemoPost[] {
  const { staff, unlimited, credits, trainer } = gym.personaIds;
  return [
    {
      authorId: staff,
      isNews: true,
      hoursAgo: 190,
      likeCount: 41,
      text: 'Two new squat racks\nThey are by the windows in The Box. Please put the plates back.',
    },
    {
      authorId: getMemberId(gym, 1),
      hoursAgo: 120,
      likeCount: 6,
      text: 'Thirty days without skipping a planned session.',
      achievementKind: 'other',
    },
    {
      authorId: credits,
      hoursAgo: 96,
      likeCount: 11,
      text: 'First spinning class in two years. Stairs are optional tomorrow, right?',
      comments: ['It gets easier by the third one.'],
    },
    {
      authorId: getMemberId(gym, 5),
      hoursAgo: 70,
      likeCount: 9,
      text: 'Anyone up for an easy 5 km from the front door on Sunday at 10:00?',
      comments: ['Count me in.', 'Only if easy really means easy.'],
    },
    {
      authorId: trainer,
      hoursAgo: 50,
      likeCount: 33,
      text: 'Four ways to train this week. Pick one you have never tried.',
      photos: ['class-boxing', 'class-hiit', 'class-crossfit', 'class-spinning'],
    },
    {
      authorId: getMemberId(gym, 2),
      hoursAgo: 27,
      likeCount: 18,
      text: 'Mondays at 07:00, every week since autumn.',
      achievementKind: 'streak',
      achievementCount: 12,
    },
    {
      authorId: getMemberId(gym, 6),
      hoursAgo: 9,
      likeCount: 14,
      text: 'Intervals on the track before work.',
      photos: ['class-generic'],
    },
    {
      authorId: getMemberId(gym, 0),
      hoursAgo: 5,
      likeCount: 17,
      text: 'Fifty classes. Who is in for Saturday?',
      photos: ['class-pilates', 'class-strength'],
      comments: ['Me! Saving you a mat.'],
    },
    {
      authorId: unlimited,
      hoursAgo: 3,
      likeCount: 24,
      text: 'Eight months of Tuesdays. 140 kg finally moved.',
      achievementKind: 'pr',
      comments: [
        'We heard it from Studio 2.',
        'Huge. 150 by summer?',
        'All those pause reps paid off.',
        'Congratulations, Dani!',
      ],
    },
    {
      authorId: staff,
      isNews: true,
      isPinned: true,
      hoursAgo: 1,
      likeCount: 28,
      text: 'Sunrise yoga starts on Thursday\n07:00 in Studio 1, with Ana',
      photos: ['class-yoga'],
    },
  ];
}

async function addPhotos(
  { dependencies }: DemoGym,
  postId: string,
  uploaderId: string,
  photos: ArtworkName[],
): Promise<void> {
  const images = await Promise.all(
    photos.map(async (name) =>
      storeImage(dependencies, {
        id: crypto.randomUUID(),
        uploaderId,
        content: await readFile(path.join(ARTWORK_DIRECTORY, `${name}.webp`)),
      }),
    ),
  );
  const imageIds = images.map((image) => image.id);
  await dependencies.database.transaction().execute(async (transaction) => {
    await attachImages(transaction, imageIds, { uploaderId, purpose: 'post' });
    await transaction
      .insertInto('postImages')
      .values(imageIds.map((imageId, position) => ({ postId, imageId, position })))
      .execute();
  });
}

async function createPosts(gym: DemoGym): Promise<void> {
  const { database } = gym.dependencies;
  const posts = getDemoPosts(gym).map((post) => ({ ...post, id: crypto.randomUUID() }));
  await database
    .insertInto('posts')
    .values(
      posts.map(({ hoursAgo, likeCount, photos, comments, ...post }) => ({
        ...post,
        createdAt: subHours(gym.now, hoursAgo),
      })),
    )
    .execute();
  await database
    .insertInto('likes')
    .values(
      posts.flatMap(({ id, likeCount }) =>
        gym.members.slice(0, likeCount).map((member) => ({ postId: id, userId: member.id })),
      ),
    )
    .execute();
  await database
    .insertInto('comments')
    .values(
      posts.flatMap(({ id, hoursAgo, comments = [] }) =>
        comments.map((text, index) => ({
          postId: id,
          authorId: getMemberId(gym, 3 + index),
          text,
          createdAt: subMinutes(gym.now, hoursAgo * 60 - 35 * (index + 1)),
        })),
      ),
    )
    .execute();
  await Promise.all(posts.map(({ id, authorId, photos }) => photos && addPhotos(gym, id, authorId, photos)));
}

async function createFollows(gym: DemoGym): Promise<void> {
  const { personaIds, members, now } = gym;
  const { expired, ...activePersonaIds } = personaIds;
  const circleIds = [...Object.values(activePersonaIds), ...members.slice(0, 5).map((member) => member.id)];
  const pairs = [
    ...circleIds.flatMap((followerId) =>
      circleIds.filter((followeeId) => followeeId !== followerId).map((followeeId) => ({ followerId, followeeId })),
    ),
    ...members.slice(5, 40).map((member) => ({ followerId: member.id, followeeId: personaIds.unlimited })),
  ];
  const requests = members
    .slice(10, 13)
    .map((member) => ({ followerId: member.id, followeeId: expired, isApproved: false }));

  const { database } = gym.dependencies;
  await database.updateTable('users').set({ isProfilePublic: false }).where('id', '=', expired).execute();
  await database
    .insertInto('follows')
    .values(
      [...pairs.map((pair) => ({ ...pair, isApproved: true })), ...requests].map((follow) => ({
        ...follow,
        createdAt: now,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function createReportedPost(gym: DemoGym, authorIndex: number, text: string, reportCount: number): Promise<void> {
  const authorId = getMemberId(gym, authorIndex);
  const { id } = await gym.dependencies.database
    .insertInto('posts')
    .values({ authorId, text, createdAt: subHours(gym.now, 200) })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const reporter of gym.members.slice(0, reportCount)) {
    await reportContent(gym.dependencies, {
      reporterId: reporter.id,
      reason: 'spam',
      getContent: async () => ({ targetKind: 'post', targetId: id, authorId, text }),
    });
  }
}

export async function loadCommunityDemo(gym: DemoGym): Promise<void> {
  await createFollows(gym);
  await createReportedPost(gym, 31, 'Selling my road bike, barely used. Message me for the price.', 1);
  await createReportedPost(gym, 44, 'Lose 10 kg in a week with my miracle drops! Message me for a discount code.', 3);
  await createPosts(gym);
}
