import type { Page } from '@gym/contract/common';
import {
  commentsPageSchema,
  postSchema,
  postsPageSchema,
  postsSchema,
  type Comment,
  type CreateCommentRequest,
  type CreatePostRequest,
  type Post,
  type Posts,
} from '@gym/contract/posts';
import { api, cursorPaging } from './api';
import { applyOptimisticUpdate, type CacheUpdate } from './applyOptimisticUpdate';

type PostListUrl = '/posts/feed' | '/posts/discover' | `/profiles/${string}/posts`;

const postQueryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getPostPages: build.infiniteQuery<Page<Post>, PostListUrl, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: queryArg, params: { cursor: pageParam } }),
      responseSchema: postsPageSchema,
      // A purchase invalidates `me`, and may lift the refusal of Discover.
      providesTags: (_pages, error) => (error ? ['posts', 'me'] : ['posts']),
    }),
    getPinnedPosts: build.query<Posts, void>({
      query: () => ({ url: '/posts/pinned' }),
      responseSchema: postsSchema,
      providesTags: ['posts'],
    }),
    getLatestPosts: build.query<Posts, void>({
      query: () => ({ url: '/posts/latest' }),
      responseSchema: postsSchema,
      providesTags: ['posts'],
    }),
    getPost: build.query<Post, string>({
      query: (postId) => ({ url: `/posts/${postId}` }),
      responseSchema: postSchema,
      providesTags: ['posts'],
    }),
    getComments: build.infiniteQuery<Page<Comment>, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: `/posts/${queryArg}/comments`, params: { cursor: pageParam } }),
      responseSchema: commentsPageSchema,
      providesTags: ['comments'],
    }),
  }),
});

/** Runs `updatePost` on every cached post that shows a like or follow button. */
export function updateCachedPosts(updatePost: (post: Post) => void): CacheUpdate {
  const { selectCachedArgsForQuery, updateQueryData } = postQueryApi.util;
  return (dispatch, state) => [
    ...selectCachedArgsForQuery(state, 'getPost').map((postId) =>
      dispatch(updateQueryData('getPost', postId, updatePost)),
    ),
    ...selectCachedArgsForQuery(state, 'getPostPages').map((url) =>
      dispatch(
        updateQueryData('getPostPages', url, ({ pages }) => pages.forEach((page) => page.items.forEach(updatePost))),
      ),
    ),
  ];
}

const postMutationApi = api.injectEndpoints({
  endpoints: (build) => ({
    createPost: build.mutation<Post, CreatePostRequest>({
      query: (body) => ({ url: '/posts', method: 'POST', body }),
      responseSchema: postSchema,
      invalidatesTags: ['posts', 'profiles'],
    }),
    deletePost: build.mutation<unknown, string>({
      query: (postId) => ({ url: `/posts/${postId}`, method: 'DELETE' }),
      invalidatesTags: ['posts', 'profiles'],
    }),
    setPostPinned: build.mutation<unknown, { postId: string; isPinned: boolean }>({
      query: ({ postId, isPinned }) => ({ url: `/posts/${postId}/pin`, method: isPinned ? 'PUT' : 'DELETE' }),
      invalidatesTags: ['posts'],
    }),
    setPostLiked: build.mutation<unknown, { postId: string; isLiked: boolean }>({
      query: ({ postId, isLiked }) => ({ url: `/posts/${postId}/like`, method: isLiked ? 'PUT' : 'DELETE' }),
      onQueryStarted: ({ postId, isLiked }, lifecycle) =>
        applyOptimisticUpdate(lifecycle, [
          updateCachedPosts((post) => {
            if (post.id === postId && post.isLiked !== isLiked) {
              post.isLiked = isLiked;
              post.likeCount += isLiked ? 1 : -1;
            }
          }),
        ]),
    }),
    createComment: build.mutation<unknown, CreateCommentRequest & { postId: string }>({
      query: ({ postId, ...body }) => ({ url: `/posts/${postId}/comments`, method: 'POST', body }),
      invalidatesTags: ['comments', 'posts'],
    }),
    deleteComment: build.mutation<unknown, string>({
      query: (commentId) => ({ url: `/comments/${commentId}`, method: 'DELETE' }),
      invalidatesTags: ['comments', 'posts'],
    }),
  }),
});

export const {
  useGetPostPagesInfiniteQuery,
  useGetPinnedPostsQuery,
  useGetLatestPostsQuery,
  useGetPostQuery,
  useGetCommentsInfiniteQuery,
} = postQueryApi;

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  useSetPostPinnedMutation,
  useSetPostLikedMutation,
  useCreateCommentMutation,
  useDeleteCommentMutation,
} = postMutationApi;
