import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fillField, press, renderApp } from '../mobile/support/renderApp';
import { server } from '../mobile/support/serverProcess';

/** The list positions its rows absolutely, so their order in the tree is not their order on the screen. */
function getRowOffset(text) {
  // The last match is in the feed: Home is mounted too, and comes before it.
  let element = screen.getAllByText(text).at(-1);
  while (StyleSheet.flatten(element.props.style)?.position !== 'absolute') {
    element = element.parent;
  }
  return StyleSheet.flatten(element.props.style).top;
}

async function expectNewPostOnTop() {
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await waitFor(() => expect(getRowOffset('First class done')).toBe(0));
  expect(getRowOffset('An older post')).toBeGreaterThan(0);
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
