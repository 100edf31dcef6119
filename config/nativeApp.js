import { LANGUAGES } from '@fieldturn/contract';
import { colours } from '../src/constants/theme.js';
import { PERMISSION_PROMPTS } from './permissionPrompts.js';

export const ANDROID_STORAGE_MB = 256;

const UNUSED_PERMISSIONS = ['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];
const english = PERMISSION_PROMPTS.en;

/** The native app, for the release and the development build. `root` leads to the repository. */
export const nativeApp = ({ root, identifier, settings }) => ({
  name: 'Fieldturn',
  slug: 'fieldturn',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colours.page,
  icon: `${root}/assets/icon.png`,
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, { ios: PERMISSION_PROMPTS[code] }])),
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    // A restored copy would hold records without the key to their sign-in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${root}/assets/adaptive-icon.png`,
      monochromeImage: `${root}/assets/adaptive-icon.png`,
      backgroundColor: colours.forest,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-background-task',
    [
      'expo-splash-screen',
      { image: `${root}/assets/mark.png`, imageWidth: 140, backgroundColor: colours.forest },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.NSCameraUsageDescription,
        photosPermission: english.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
      },
    ],
    [`${root}/config/withStorageSize.cjs`, { megabytes: ANDROID_STORAGE_MB }],
  ],
});
