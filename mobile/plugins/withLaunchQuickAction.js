const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { IOSConfig, withDangerousMod } = require('expo/config-plugins');

const EXTENSION_POINT = '  // Extension point for config plugins.\n';
const MODULE_IMPORT = 'internal import ExpoQuickActions\n';
const SCENE_OVERRIDE = `
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let shortcutItem = connectionOptions.shortcutItem {
      _ = ExpoQuickActionsAppDelegate().application(
        UIApplication.shared,
        didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem]
      )
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }
`;

/**
 * expo-quick-actions reads the action that launched the app from the app delegate's launch options. Under the scene
 * life cycle iOS delivers it to the scene instead, so the scene delegate hands it over before React Native starts.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const filePath = path.join(
        IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot),
        'SceneDelegate.swift',
      );
      const source = await readFile(filePath, 'utf8');
      if (!source.includes(EXTENSION_POINT)) {
        throw new Error(`${filePath} lacks the line "${EXTENSION_POINT.trim()}"`);
      }
      if (!source.includes(MODULE_IMPORT)) {
        await writeFile(filePath, MODULE_IMPORT + source.replace(EXTENSION_POINT, EXTENSION_POINT + SCENE_OVERRIDE));
      }
      return modConfig;
    },
  ]);
