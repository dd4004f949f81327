const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * expo-camera links Google's ML Kit document scanner, which reports usage, and has no plugin option for it.
 * This property and `barcodeScannerEnabled` apply only because package.json builds expo-camera from source.
 */
function withoutDocumentScanner(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'expo.camera.document-scanner-enabled',
      'false',
    );
    return gradleConfig;
  });
}

module.exports = ({ config }) => withoutDocumentScanner(config);
