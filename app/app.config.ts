import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.waterspot.map';
const ACCENT = '#C4470A';
/** The navigation apps, the dialer and the SMS composer. */
const OUTSIDE_SCHEMES = ['nmap', 'kakaomap', 'tmap', 'tel', 'sms'];

const ENGLISH = {
  name: 'Water Play Spot Map',
  location: 'Your location sorts spots by distance, places a spot that you add, and fills in an SOS text.',
  camera: 'The camera takes the photos and videos that you attach to spots, reviews and posts.',
  // Never shown, since the system's picker needs no permission, but the App Store asks for it.
  photos: 'Choose photos and videos to attach to spots, reviews and posts.',
  microphone: 'The microphone records the sound of the videos that you take.',
};

const KOREAN: typeof ENGLISH = {
  name: '물놀이 지도',
  location: '가까운 장소를 찾고, 새 장소의 위치를 정하고, SOS 문자에 좌표를 넣을 때 위치를 사용합니다.',
  camera: '장소, 리뷰, 게시글에 올릴 사진과 영상을 찍을 때 카메라를 사용합니다.',
  photos: '장소, 리뷰, 게시글에 올릴 사진과 영상을 고를 때 사진 보관함을 사용합니다.',
  microphone: '영상을 찍을 때 소리를 담기 위해 마이크를 사용합니다.',
};

const systemWords = (words: typeof ENGLISH) => ({
  ios: {
    CFBundleDisplayName: words.name,
    NSLocationWhenInUseUsageDescription: words.location,
    NSCameraUsageDescription: words.camera,
    NSPhotoLibraryUsageDescription: words.photos,
    NSMicrophoneUsageDescription: words.microphone,
  },
  android: { app_name: words.name },
});

const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const kakaoAppKey = process.env.EXPO_PUBLIC_KAKAO_APP_KEY;

// These plugins need their keys. react-native.config.js leaves the native code of a keyless provider out too.
const signInPlugins: NonNullable<ExpoConfig['plugins']> = [];
if (process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID && googleIosClientId) {
  // Only iOS needs the plugin: Google returns to the app through its client id, reversed.
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  signInPlugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}
if (kakaoAppKey) {
  // Left alone, this plugin sets the whole project back to Kotlin 1.5.
  signInPlugins.push(['@react-native-seoul/kakao-login', { kakaoAppKey, kotlinVersion: '2.1.20' }]);
}

const config: ExpoConfig = {
  name: ENGLISH.name,
  slug: 'water-spot-map',
  version: '0.2.0',
  scheme: 'waterspot',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: systemWords(ENGLISH), ko: systemWords(KOREAN) },
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapKey: androidMapKey !== undefined },
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      LSApplicationQueriesSchemes: [...OUTSIDE_SCHEMES],
      // The app starts locked upright, but iOS lets the media viewer turn only to what is listed here.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    // The system's photo picker needs no media permission, and nothing runs in the background.
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', name: ENGLISH.name, themeColor: ACCENT },
  plugins: [
    ['./plugins/withOutsideApps.ts', OUTSIDE_SCHEMES],
    ['./plugins/withStorageRoom.ts', 256],
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK is closed at launch without it.
        ios: { enableSceneSupport: true },
        android: { extraMavenRepos: kakaoAppKey ? ['https://devrepo.kakao.com/nexus/content/groups/public/'] : [] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#1A1A1A' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: ENGLISH.photos, cameraPermission: ENGLISH.camera, microphonePermission: ENGLISH.microphone },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    'expo-apple-authentication',
    'expo-font',
    ...signInPlugins,
  ],
};

export default config;
