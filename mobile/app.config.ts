import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#0F4A2F';
const APPLICATION_ID = 'fi.hahlo.app';

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Hahlo films the trees around you to measure the stand.',
    NSMicrophoneUsageDescription: 'Hahlo records video without sound.',
    NSMotionUsageDescription: 'Hahlo follows your turn and checks that the phone is upright.',
    NSLocationWhenInUseUsageDescription:
      'Hahlo saves where you measured, so that you can return to the spot and compare with official data.',
  },
  fi: {
    NSCameraUsageDescription: 'Hahlo mittaa puuston kuvaamalla ympärilläsi olevat puut.',
    NSMicrophoneUsageDescription: 'Hahlo kuvaa videon ilman ääntä.',
    NSMotionUsageDescription: 'Hahlo seuraa kääntymistäsi ja tarkistaa, että puhelin on pystyssä.',
    NSLocationWhenInUseUsageDescription:
      'Hahlo tallentaa mittauspaikan, jotta löydät sen uudelleen ja voit verrata tulosta metsävaratietoon.',
  },
};

/** Raises Android's 6 MB limit on AsyncStorage, which holds about 1.5 kB a measurement. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => !('key' in item && item.key === key),
    );
    return {
      ...gradleConfig,
      modResults: [...otherItems, { type: 'property', key, value: '100' }],
    };
  });
}

function assertStoreBuildEnvironment(): void {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A store build needs an https:// URL in EXPO_PUBLIC_API_URL.');
  }
  if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
    throw new Error('An Android store build needs GOOGLE_MAPS_ANDROID_API_KEY.');
  }
}

export default function createConfig(): ExpoConfig {
  if (process.env.EAS_BUILD) assertStoreBuildEnvironment();
  const texts = IOS_PERMISSION_TEXTS.en;

  return withLargerAsyncStorage({
    name: 'Hahlo',
    slug: 'hahlo',
    version: '1.4.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, fi: { ios: IOS_PERMISSION_TEXTS.fi } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // By default, a restored iPhone would get the measurements' files without their records.
        RCTAsyncStorageExcludeFromBackup: false,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Without it, Android 12 and later deliver about five motion samples a second.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: texts.NSCameraUsageDescription,
          // iOS applies `mode` and `mute` separately, and ends an app that lacks this text.
          microphonePermission: texts.NSMicrophoneUsageDescription,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      ['expo-sensors', { motionPermission: texts.NSMotionUsageDescription }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'fi'] }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
    extra: { hasIosGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY) },
  });
}
