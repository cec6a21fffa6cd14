import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { spawnExpo } from '@gym/dev/server/spawnExpo.ts';

const BUILD_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.gym.example',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'example.apps.googleusercontent.com',
  EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY: 'pk_test_example',
};

/** Runs the Expo CLI on the production app and resolves to its output. */
export async function runExpo(args) {
  const expo = spawnExpo('mobile', args, { ...process.env, ...BUILD_ENVIRONMENT }, ['ignore', 'pipe', 'pipe']);
  const [stdout, stderr, [exitCode]] = await Promise.all([text(expo.stdout), text(expo.stderr), once(expo, 'exit')]);
  if (exitCode !== 0) {
    throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}:\n${stdout}${stderr}`);
  }
  return stdout;
}
