import { nativeApp } from './config/nativeApp.js';
import { requiredSettings } from './config/requiredSettings.js';

export default () => {
  const settings = requiredSettings([
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'GOOGLE_MAPS_ANDROID_KEY',
    'GOOGLE_MAPS_IOS_KEY',
  ]);
  return {
    ...nativeApp({ root: '.', identifier: 'app.fieldturn.mobile', settings }),
    extra: {
      firebase: { apiKey: settings.FIREBASE_API_KEY, projectId: settings.FIREBASE_PROJECT_ID },
      webUrl: process.env.WEB_APP_URL,
    },
  };
};
