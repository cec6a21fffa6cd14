import path from 'node:path';
import { createFakes } from '@gym/dev/mobile/createFakes';
import { createDevControls } from '@gym/dev/mobile/devControl';
import { nativeChrome } from '@gym/mobile/src/adapters/nativeChrome';
import { App } from '@gym/mobile/src/App';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { getSignedInEntries } from '../../signedInStorage';
import { server } from './serverProcess';

const routeContext = getMockContext(path.join(__dirname, '../../../mobile/src/app'));

function createMemoryStorage(entries) {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

/**
 * Renders the whole app against the test server, signed in as `user` (or signed out for null).
 * `controlValues` presets the fakes' controls by title, and `overrides` replaces dependencies.
 */
export async function renderApp(
  user,
  { path: initialPath = '/', controlValues = {}, overrides = {}, storageEntries = undefined } = {},
) {
  const entries = storageEntries ?? new Map();
  if (user && !storageEntries) {
    const tokens = { accessToken: await server.getAccessToken(user), refreshToken: user.refreshToken };
    Object.entries(getSignedInEntries(tokens, await server.callApi(user, 'GET', '/me'))).forEach(([key, value]) =>
      entries.set(key, value),
    );
  }

  const controls = createDevControls(controlValues);
  const { fakes, OverlayHost } = createFakes(await server.getServerUrl(), controls);
  const storage = createMemoryStorage(entries);
  const dependencies = { ...fakes, storage, secureStorage: storage, navigationChrome: nativeChrome, ...overrides };

  await render(
    <>
      <App dependencies={dependencies} routeContext={routeContext} initialPath={initialPath} />
      <OverlayHost />
    </>,
  );

  return {
    dependencies,
    storageEntries: entries,
    setControl: (title, value) => act(() => controls.setValue(title, value)),
    /** Quits the app and launches it again on the same storage. */
    async restart(options = {}) {
      await screen.unmount();
      return renderApp(user, { ...options, storageEntries: entries });
    },
  };
}

/** Waits for the enabled control with this accessible name, then presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Sets a DateTimeField that has no value yet, or whose accessible name is `currentName`. */
export async function pickDateTime(label, value, currentName = new RegExp(`^${label}`)) {
  await press(currentName);
  await fillField(`${label} picker`, value);
}
