import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

test('a post that a third user reports leaves the feed and appears in staff Moderation', async () => {
  const author = await server.createMember({ firstName: 'Hugo' });
  const thirdReporter = await server.createMember();
  await server.followMember(thirdReporter, author);
  const post = await server.createPost(author, { text: 'Buy my miracle drops' });
  await server.reportPostByNewMembers(post, 2);
  await renderApp(thirdReporter, { path: '/feed' });

  await press('Options for the post by Hugo Vidal');
  await press('Report post');
  await press('Spam or advertising');

  await screen.findByText('Follow members to fill your feed');
  await waitFor(() => expect(screen.queryAllByText('Buy my miracle drops')).toHaveLength(0));
  await screen.unmount();
  await renderApp(await server.createStaff(), { path: '/desk/moderation' });
  expect(await screen.findByText('Buy my miracle drops')).toBeOnTheScreen();
  expect(screen.getByText('3 × Spam or advertising')).toBeOnTheScreen();
});
