import type { ExpoConfig } from 'expo/config';

/** The slug and scheme match mobile/app.config.ts, so a development build of the app loads this entry. */
const config: ExpoConfig = {
  name: 'Gym (demo)',
  slug: 'gym',
  scheme: 'gym',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: false }]],
};

export default config;
