import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

async function expectNewPostOnTop() {
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  // The last two matches are in the feed; Home, which is mounted too, comes before it.
  const texts = screen.getAllByText(/^(First class done|An older post)$/).map((element) => element.props.children);
  expect(texts.slice(-2)).toEqual(['First class done', 'An older post']);
}

test("a new user's post with 2 photos is at the top of their own feed and of a follower's", async () => {
  const author = await server.createMember();
  const follower = await server.createMember({ firstName: 'Dani' });
  await server.followMember(follower, author);
  await server.followMember(author, follower);
  await server.createPost(follower, { text: 'An older post' });
  await renderApp(author, { path: '/feed', controlValues: { 'Photo picker': '2 photos' } });

  await press('New post');
  await fillField('Post text', 'First class done');
  await press('Add photos');
  await screen.findByText('2 of 4');
  await press('Post');

  await expectNewPostOnTop();
  await screen.unmount();
  await renderApp(follower, { path: '/feed' });
  await expectNewPostOnTop();
});
