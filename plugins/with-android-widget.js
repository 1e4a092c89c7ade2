const { writeFileSync } = require('node:fs')
const path = require('node:path')

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins')

const FONT_PATHS = require('./font-paths')

const WIDGET = {
  name: 'NurseryWidget',
  label: 'Nursery',
  description: 'Play, pause or add time without opening Tiptoe.',
  minWidth: '250dp',
  minHeight: '140dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  previewImage: './assets/images/widget-preview.png',
  resizeMode: 'horizontal|vertical',
}

/**
 * The library hands a tap to WorkManager, which may run it minutes later or twice. A sound must
 * not start then, so this provider sends taps straight to the quick-actions module.
 */
function createProviderSource(packageName) {
  return `package ${packageName};

import android.content.Context;
import android.content.Intent;
import com.reactnativeandroidwidget.RNWidgetProvider;

public class ${WIDGET.name} extends RNWidgetProvider {
  @Override
  public void onReceive(Context context, Intent intent) {
    String action = intent.getStringExtra("clickAction");
    if (action == null || action.equals("OPEN_APP")) {
      super.onReceive(context, intent);
      return;
    }
    context.sendBroadcast(
        new Intent(action)
            .setClassName(context, "app.tiptoe.quickactions.QuickActionReceiver")
            .addFlags(Intent.FLAG_RECEIVER_FOREGROUND));
  }
}
`
}

/**
 * The library lets every app read the widget's picture. These attributes merge into its provider,
 * and leave it to preinstalled widget hosts and to the launcher in `grantWidgetImageAccess`.
 */
const IMAGE_PROVIDER = {
  'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:permission': 'android.permission.BIND_APPWIDGET',
  'android:grantUriPermissions': 'true',
}

function withProtectedImageProvider(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    const otherProviders = (application.provider ?? []).filter(
      ({ $ }) => $['android:name'] !== IMAGE_PROVIDER['android:name'],
    )
    application.provider = [...otherProviders, { $: IMAGE_PROVIDER }]
    return modConfig
  })
}

module.exports = function withAndroidWidget(config) {
  const packageName = `${config.android.package}.widget`
  // Mods run last to first, so this one replaces the empty provider that the library writes.
  const withProvider = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      )
      writeFileSync(path.join(directory, `${WIDGET.name}.java`), createProviderSource(packageName))
      return modConfig
    },
  ])
  return withPlugins(withProvider, [
    withProtectedImageProvider,
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets: [{ ...WIDGET, packageName }] }],
  ])
}
