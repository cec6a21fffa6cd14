import { List } from '@gym/mobile/src/ui/List';
import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { measureListRowsAsSingleLines } from './support/messageList';
import { renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

const MAX_MOUNTED_ROW_COUNT = 60;

let dateSpy;

beforeAll(measureListRowsAsSingleLines);
afterEach(() => dateSpy?.mockRestore());

/** Returns the function that tells, for each element, whether it has rendered since: React then gives it new props. */
function trackRenders(elements) {
  const initialProps = elements.map((element) => element.props);
  return () => elements.map((element, index) => element.props !== initialProps[index]);
}

test('a like re-renders only the row of its post', async () => {
  // Every row shows its post's age, so the phone's clock stands still like the test server's.
  dateSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const member = await server.createCommunityMember();
  await Promise.all(['First', 'Second', 'Third'].map((text) => server.createPost(member, { text })));
  await renderApp(member, { path: '/feed' });
  const getLikeButtons = () => screen.getAllByRole('button', { name: 'Like, 0 likes' });
  await waitFor(() => expect(getLikeButtons()).toHaveLength(3));
  const getRenderFlags = trackRenders(getLikeButtons());

  await userEvent.press(getLikeButtons()[1]);
  await screen.findByRole('button', { name: 'Unlike, 1 like' });

  expect(getRenderFlags()).toEqual([false, true, false]);
});

test('a new message re-renders no earlier message', async () => {
  const [marta, dani] = await server.createChatMembers();
  await server.sendChatMessage(dani, marta, 'First');
  await server.sendChatMessage(dani, marta, 'Second');
  await renderApp(marta, { path: `/chats/${dani.id}` });
  const getRenderFlags = trackRenders([await screen.findByText('First'), await screen.findByText('Second')]);

  await server.sendChatMessage(dani, marta, 'Third');
  await screen.findByText('Third');

  expect(getRenderFlags()).toEqual([false, false]);
});

test('a list of 5,000 items mounts only the rows near the viewport', async () => {
  const items = Array.from({ length: 5000 }, (_, index) => ({ id: String(index) }));

  await render(<List items={items} renderItem={({ id }) => <Text>Row {id}</Text>} empty={<View />} />);

  await screen.findByText('Row 10');
  expect(screen.getAllByText(/^Row /).length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
