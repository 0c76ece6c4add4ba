import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND = '#090B13';
const APPLICATION_ID = 'app.houselights';
const PHOTOS_PERMISSION =
  'Houselights looks for concert photos on your phone. Only the ones from shows are uploaded.';
const DEVELOPMENT_API_BASE_URL = 'http://localhost:8000';

/** Expo sets NODE_ENV to `production` for a release build, where both systems block cleartext. */
function getApiBaseUrl(): string {
  const url = process.env.API_BASE_URL || DEVELOPMENT_API_BASE_URL;
  if (process.env.NODE_ENV === 'production' && !url.startsWith('https://')) {
    throw new Error(
      `A release build needs an https:// address in API_BASE_URL, got ${process.env.API_BASE_URL}`,
    );
  }
  return url.replace(/\/+$/, '');
}

const config: ExpoConfig = {
  name: 'Houselights',
  slug: 'houselights',
  scheme: 'houselights',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_BACKGROUND },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 220, backgroundColor: BRAND_BACKGROUND },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Houselights uses your location to check you in at a venue and to find shows nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'Houselights saves the originals that you download to your photos.',
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo', 'video'],
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_PERMISSION, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-notifications', { enableRemoteNotifications: false }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
  ],
  extra: {
    apiBaseUrl: getApiBaseUrl(),
    mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN,
  },
};

export default config;
