const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = 'android.permission.INTERNET';

/** app.json blocks the network in every Android build. Debug builds get it back, to reach Metro. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const path = join(
          mod.modRequest.platformProjectRoot,
          `app/src/${variant}/AndroidManifest.xml`,
        );
        if (!existsSync(path)) continue;
        const document = await readAndroidManifestAsync(path);
        const permissions = document.manifest['uses-permission'] ?? [];
        document.manifest['uses-permission'] = [
          ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
          // A variant's manifest outranks the main one, and "replace" drops its removal marker.
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(path, document);
      }
      return mod;
    },
  ]);
