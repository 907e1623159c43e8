const androidOnly = { platforms: { ios: null } };
const iosOnly = { platforms: { android: null } };

module.exports = {
  dependencies: {
    // iOS reads barcodes itself, so Google's ML Kit stays out of that app.
    'react-native-vision-camera-barcode-scanner': androidOnly,
    'react-native-pdf': androidOnly,
    'react-native-webview': iosOnly,
    // Sentry's native side would send reports that skip our scrubbing.
    '@sentry/react-native': { platforms: { android: null, ios: null } },
  },
};
