import { randomUUID } from 'node:crypto';
import { callApi } from './api.ts';
import { createMember } from './users.ts';

/** A member whose membership gives them access to Discover and member search. */
export function createCommunityMember(overrides = {}) {
  return createMember({ membership: {}, ...overrides });
}

export function createPost(author, overrides = {}) {
  const body = {
    id: randomUUID(),
    text: 'Great class today',
    imageIds: [],
    achievementKind: null,
    isNews: false,
    ...overrides,
  };
  return callApi(author, 'POST', '/posts', body);
}

export async function createComment(author, post, overrides = {}) {
  const comment = { id: randomUUID(), text: 'Well done', ...overrides };
  await callApi(author, 'POST', `/posts/${post.id}/comments`, comment);
  return comment;
}

export function likePost(user, post) {
  return callApi(user, 'PUT', `/posts/${post.id}/like`);
}

export function requestFollow(follower, followee) {
  return callApi(follower, 'PUT', `/me/following/${followee.id}`);
}

/** Follows `followee`, who approves the request if their profile is private. */
export async function followMember(follower, followee) {
  await requestFollow(follower, followee);
  await callApi(followee, 'PUT', `/me/followers/${follower.id}`);
}

export function blockMember(blocker, blocked) {
  return callApi(blocker, 'PUT', `/me/blocks/${blocked.id}`);
}

export function reportPost(reporter, post) {
  return callApi(reporter, 'POST', `/posts/${post.id}/reports`, { reason: 'spam' });
}

/** Has `reporterCount` new members report the post, and resolves to them. */
export async function reportPostByNewMembers(post, reporterCount) {
  const reporters = await Promise.all(Array.from({ length: reporterCount }, () => createMember()));
  for (const reporter of reporters) {
    await reportPost(reporter, post);
  }
  return reporters;
}

export async function getFeedPosts(user) {
  return (await callApi(user, 'GET', '/posts/feed')).items;
}

export async function getPostComments(user, post) {
  return (await callApi(user, 'GET', `/posts/${post.id}/comments`)).items;
}

export function getMemberProfile(viewer, user) {
  return callApi(viewer, 'GET', `/profiles/${user.id}`);
}

export async function getModerationCases(staff, status = 'open') {
  return (await callApi(staff, 'GET', `/moderation/cases?status=${status}`)).items;
}
