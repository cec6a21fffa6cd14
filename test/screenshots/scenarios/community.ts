import {
  failRequests,
  fillField,
  press,
  setControl,
  stallRequests,
  waitForText,
} from '../../preview/support/pageActions.ts';

async function findPost(gym, text) {
  return gym.database.selectFrom('posts').selectAll().where('text', 'like', `${text}%`).executeTakeFirstOrThrow();
}

function openPost(text) {
  return async (gym) => `/posts/${(await findPost(gym, text)).id}`;
}

function openProfile(persona, suffix = '') {
  return async (gym) => `/members/${await gym.getUserId(persona)}${suffix}`;
}

function createPost(gym, text) {
  return gym.callApi('credits', 'POST', '/posts', {
    id: crypto.randomUUID(),
    text,
    imageIds: [],
    achievementKind: null,
    isNews: false,
  });
}

async function deleteMemberships(gym) {
  await gym.database
    .deleteFrom('memberships')
    .where('userId', '=', await gym.getUserId('expired'))
    .execute();
}

async function writeDraft(page) {
  await fillField(page, 'Post text', 'Back on the mat after the holidays.');
  await press(page, 'Add photos');
  await waitForText(page, '2 of 4');
}

async function submitDraft(page) {
  await writeDraft(page);
  await press(page, 'Post');
}

const feed = [
  { name: 'feed--default', expectedText: 'Personal record' },
  {
    name: 'feed--discover',
    persona: 'expired',
    act: (page) => press(page, 'Discover', 'tab'),
    expectedText: 'Personal record',
  },
  { name: 'feed--empty', persona: 'expired', expectedText: 'Follow members to fill your feed' },
  {
    name: 'feed--discover-locked',
    persona: 'expired',
    arrange: deleteMemberships,
    act: (page) => press(page, 'Discover', 'tab'),
    expectedText: 'For members',
  },
  {
    name: 'feed--held-for-review',
    arrange: (gym) => createPost(gym, 'That last set kicked my ass.'),
    expectedText: 'Only you can see',
  },
  { name: 'feed--menu', act: (page) => press(page, 'Options for the post by Dani Kovac'), expectedText: 'Block Dani' },
  {
    name: 'feed--report',
    async act(page) {
      await press(page, 'Options for the post by Dani Kovac');
      await press(page, 'Report post');
    },
    expectedText: 'Harassment or bullying',
  },
  { name: 'feed--loading', arrange: (_gym, page) => stallRequests(page, '**/posts/feed') },
  { name: 'feed--error', arrange: (_gym, page) => failRequests(page, '**/posts/feed'), expectedText: 'Could not load' },
  {
    name: 'feed--offline',
    async act(page) {
      await waitForText(page, 'Personal record');
      await setControl(page, 'Network', 'Offline');
    },
    expectedText: 'You are offline',
  },
].map((scenario) => ({ path: '/feed', ...scenario }));

const post = [
  { name: 'post--achievement-comments', arrange: openPost('Eight months'), expectedText: 'Congratulations' },
  { name: 'post--no-photo', arrange: openPost('Anyone up'), expectedText: 'Count me in' },
  { name: 'post--one-photo', arrange: openPost('Intervals'), expectedText: 'No comments yet' },
  { name: 'post--two-photos', arrange: openPost('Fifty classes'), expectedText: 'Saving you a mat' },
  {
    name: 'post--three-photos',
    async arrange(gym) {
      await gym.database.deleteFrom('postImages').where('position', '=', 3).execute();
      return openPost('Four ways')(gym);
    },
    expectedText: 'No comments yet',
  },
  { name: 'post--four-photos', arrange: openPost('Four ways'), expectedText: 'No comments yet' },
  { name: 'post--news', arrange: openPost('Sunrise yoga'), expectedText: 'No comments yet' },
  {
    name: 'post--image-viewer',
    arrange: openPost('Four ways'),
    act: (page) => press(page, 'Photo 2 of 4'),
    expectedText: '2 of 4',
  },
  { name: 'post--unavailable', path: `/posts/${crypto.randomUUID()}`, expectedText: 'Not available' },
];

const composer = [
  { name: 'composer--empty', expectedText: '0/1000' },
  {
    name: 'composer--four-photos',
    controlValues: { 'Photo picker': '4 photos' },
    act: (page) => press(page, 'Add photos'),
    expectedText: '4 of 4',
  },
  { name: 'composer--achievement', path: '/compose?achievementKind=classCount', expectedText: /\d+ classes/ },
  { name: 'composer--news', persona: 'staff', path: '/compose?isNews=true', expectedText: 'Post as gym news' },
  { name: 'composer--uploading', controlValues: { Uploads: 'Stall' }, act: submitDraft, expectedText: '60%' },
  { name: 'composer--upload-failed', controlValues: { Uploads: 'Fail' }, act: submitDraft, expectedText: 'Not sent' },
  {
    name: 'composer--photo-permission',
    controlValues: { 'Photo picker': 'Permission denied' },
    act: (page) => press(page, 'Add photos'),
    expectedText: 'Open Settings',
  },
].map((scenario) => ({ path: '/compose', ...scenario }));

const memberSearch = [
  { name: 'member-search--suggestions', persona: 'expired', expectedText: 'Suggested' },
  {
    name: 'member-search--results',
    act: (page) => fillField(page, 'Search by name', 'ines'),
    expectedText: 'Inés Soler',
  },
  {
    name: 'member-search--no-match',
    act: (page) => fillField(page, 'Search by name', 'zzz'),
    expectedText: 'Nobody found',
  },
].map((scenario) => ({ path: '/members', ...scenario }));

async function blockDani(gym) {
  await gym.callApi('credits', 'PUT', `/me/blocks/${await gym.getUserId('unlimited')}`);
}

const memberProfile = [
  {
    name: 'member-profile--public',
    persona: 'expired',
    arrange: openProfile('unlimited'),
    expectedText: 'Personal record',
  },
  { name: 'member-profile--own', persona: 'expired', arrange: openProfile('expired'), expectedText: 'No posts yet' },
  { name: 'member-profile--private', arrange: openProfile('expired'), expectedText: 'This profile is private' },
  {
    name: 'member-profile--requested',
    arrange: openProfile('expired'),
    act: (page) => press(page, 'Follow: Pau Ferrer'),
    expectedText: 'approves your request',
  },
  {
    name: 'member-profile--blocked',
    async arrange(gym) {
      await blockDani(gym);
      return openProfile('unlimited')(gym);
    },
    expectedText: 'You blocked Dani',
  },
  {
    name: 'member-profile--former-member',
    async arrange(gym) {
      const { authorId } = await findPost(gym, 'Anyone up');
      await gym.database.updateTable('users').set({ deletedAt: gym.clock.now() }).where('id', '=', authorId).execute();
      return `/members/${authorId}`;
    },
    expectedText: 'Account deleted',
  },
  { name: 'member-profile--followers', arrange: openProfile('unlimited', '/followers'), expectedText: 'Ana Ruiz' },
  { name: 'member-profile--following', arrange: openProfile('credits', '/following'), expectedText: 'Ana Ruiz' },
  {
    name: 'member-profile--follow-requests',
    persona: 'expired',
    path: '/account/follow-requests',
    expectedText: 'Approve',
  },
  {
    name: 'member-profile--loading',
    arrange: (gym, page) => stallRequests(page, '**/profiles/*').then(() => openProfile('unlimited')(gym)),
  },
  { name: 'blocked-members--list', path: '/account/blocked', arrange: blockDani, expectedText: 'Unblock' },
  { name: 'blocked-members--empty', path: '/account/blocked', expectedText: 'Nobody is blocked' },
];

const moderation = [
  { name: 'moderation--to-review', expectedText: 'miracle drops' },
  { name: 'moderation--empty', act: (page) => press(page, 'Hidden', 'tab'), expectedText: 'Nothing hidden' },
  {
    name: 'moderation--suspended',
    async arrange(gym) {
      await gym.callApi('staff', 'PUT', `/moderation/suspensions/${(await findPost(gym, 'Lose 10 kg')).authorId}`);
    },
    act: (page) => press(page, 'Suspended', 'tab'),
    expectedText: 'Allow posting',
  },
].map((scenario) => ({ persona: 'staff', path: '/desk/moderation', ...scenario }));

export const scenarios = [...feed, ...post, ...composer, ...memberSearch, ...memberProfile, ...moderation].map(
  (scenario) => ({ persona: 'credits', ...scenario }),
);
