import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import {
  commentsPageSchema,
  createCommentRequestSchema,
  createPostRequestSchema,
  postSchema,
  postsPageSchema,
  postsSchema,
} from '@gym/contract/posts';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { assertCommunityAccess } from '../profiles/communityAccess.ts';
import { createComment, deleteComment, getCommentsPage } from './comments.ts';
import { createPost } from './createPost.ts';
import { deletePost } from './deletePost.ts';
import { likePost, unlikePost } from './likes.ts';
import {
  getAuthorPostsPage,
  getDiscoverPage,
  getFeedPage,
  getLatestPosts,
  getPinnedPosts,
  getPost,
} from './postQueries.ts';
import { setPostPinned } from './setPostPinned.ts';

const idRoute = { schema: { params: idParamsSchema } };
const pageSchema = { querystring: pageQuerySchema, response: { 200: postsPageSchema } };

export function registerPostRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get('/posts/feed', { schema: pageSchema }, ({ actor, query }) => getFeedPage(database, actor, query.cursor));

  server.get('/posts/discover', { schema: pageSchema }, async ({ actor, query }) => {
    await assertCommunityAccess(database, actor);
    return getDiscoverPage(database, actor, query.cursor);
  });

  server.get('/posts/pinned', { schema: { response: { 200: postsSchema } } }, async ({ actor }) => ({
    posts: await getPinnedPosts(database, actor),
  }));

  server.get('/posts/latest', { schema: { response: { 200: postsSchema } } }, async ({ actor }) => ({
    posts: await getLatestPosts(database, actor),
  }));

  server.get('/profiles/:id/posts', { schema: { params: idParamsSchema, ...pageSchema } }, ({ actor, params, query }) =>
    getAuthorPostsPage(database, actor, params.id, query.cursor),
  );

  server.post(
    '/posts',
    { schema: { body: createPostRequestSchema, response: { 200: postSchema } } },
    async ({ actor, body }) => {
      await createPost(dependencies, actor, body);
      return getPost(database, actor, body.id);
    },
  );

  server.get('/posts/:id', { schema: { params: idParamsSchema, response: { 200: postSchema } } }, ({ actor, params }) =>
    getPost(database, actor, params.id),
  );

  server.delete('/posts/:id', idRoute, ({ actor, params }) => deletePost(dependencies, actor, params.id));

  server.put('/posts/:id/pin', { ...idRoute, config: { access: 'staff' } }, ({ params }) =>
    setPostPinned(database, params.id, true),
  );

  server.delete('/posts/:id/pin', { ...idRoute, config: { access: 'staff' } }, ({ params }) =>
    setPostPinned(database, params.id, false),
  );

  server.put('/posts/:id/like', idRoute, ({ actor, params }) => likePost(database, actor.id, params.id));

  server.delete('/posts/:id/like', idRoute, ({ actor, params }) => unlikePost(database, actor.id, params.id));

  server.get(
    '/posts/:id/comments',
    { schema: { params: idParamsSchema, querystring: pageQuerySchema, response: { 200: commentsPageSchema } } },
    ({ actor, params, query }) => getCommentsPage(database, actor, params.id, query.cursor),
  );

  server.post(
    '/posts/:id/comments',
    { schema: { params: idParamsSchema, body: createCommentRequestSchema } },
    ({ actor, params, body }) => createComment(dependencies, actor.id, { ...body, postId: params.id }),
  );

  server.delete('/comments/:id', idRoute, ({ actor, params }) => deleteComment(dependencies, actor.id, params.id));
}
