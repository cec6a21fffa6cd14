// iOS signs in with Apple only, so Google's SDK and the runtime that it needs are linked on Android only.
module.exports = {
  dependencies: {
    'react-native-nitro-google-signin': { platforms: { ios: null } },
    'react-native-nitro-modules': { platforms: { ios: null } },
  },
};
