/** @jest-environment node */
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const APP = join(__dirname, '..');
const MODULES = join(APP, '../node_modules');
const IOS = 'ios/WaterPlaySpotMap';
const KAKAO = '@react-native-seoul/kakao-login';
const GOOGLE = '@react-native-google-signin/google-signin';
const KEYS = {
  GOOGLE_MAPS_ANDROID_KEY: 'made-up-map-key',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_KAKAO_APP_KEY: 'abc123',
};

const scratch = mkdtempSync(join(tmpdir(), 'waterspot-prebuild-'));

/** Generates the native projects in a copy, since prebuild also rewrites package.json. */
async function prebuild(name, keys) {
  const cwd = join(scratch, name);
  for (const file of ['app.config.ts', 'react-native.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(join(APP, file), join(cwd, file), { recursive: true });
  }
  symlinkSync(MODULES, join(cwd, 'node_modules'));
  const env = { PATH: process.env.PATH, HOME: scratch, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...keys };
  const run = async (script, ...args) =>
    (await promisify(execFile)(process.execPath, [join(MODULES, 'expo/bin', script), ...args], { cwd, env })).stdout;

  await run('cli', 'prebuild', '--no-install', '--template', join(MODULES, 'expo/template.tgz'));
  const read = (file) => readFileSync(join(cwd, file), 'utf8');
  return {
    read,
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    gradle: read('android/gradle.properties'),
    plist: read(`${IOS}/Info.plist`).replace(/>\s+</g, '><'),
    extra: JSON.parse(await run('cli', 'config', '--type', 'public', '--json')).extra,
    linked: Object.keys(
      JSON.parse(await run('autolinking', 'react-native-config', '--platform', 'ios', '--json')).dependencies,
    ),
  };
}

const built = {};
beforeAll(async () => {
  [built.none, built.all] = await Promise.all([prebuild('none', {}), prebuild('all', KEYS)]);
});
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

describe.each(['none', 'all'])('with %s of the keys', (keys) => {
  test('iOS declares four permissions, each with a reason in English and Korean', () => {
    const { plist, read } = built[keys];
    const asked = plist.match(/NS\w+UsageDescription/g).sort();
    expect(asked).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of asked) {
      expect(read(`${IOS}/Supporting/ko.lproj/InfoPlist.strings`)).toMatch(new RegExp(`${key}"? = "[가-힣]`));
      expect(read(`${IOS}/Supporting/en.lproj/InfoPlist.strings`)).toMatch(new RegExp(`${key}"? = "[A-Z]`));
    }
  });

  test('Android gets location in use only, and a Korean name', () => {
    const { manifest, read } = built[keys];
    expect(manifest).toContain('"android.permission.ACCESS_FINE_LOCATION"/>');
    for (const name of ['ACCESS_BACKGROUND_LOCATION', 'SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES']) {
      expect(manifest).toContain(`"android.permission.${name}" tools:node="remove"`);
    }
    expect(read('android/app/src/main/res/values-b+ko/strings.xml')).toContain('물놀이 지도');
  });

  test('both platforms declare our scheme and those of the apps that we open', () => {
    const { manifest, plist } = built[keys];
    expect(manifest).toContain('android:scheme="waterspot"');
    expect(plist).toContain('<string>waterspot</string>');
    for (const scheme of ['nmap', 'kakaomap', 'tmap', 'tel', 'sms']) {
      expect(manifest.match(/<queries>.*<\/queries>/s)[0]).toContain(`android:scheme="${scheme}"`);
      expect(plist.match(/LSApplicationQueriesSchemes.*?<\/array>/)[0]).toContain(`<string>${scheme}</string>`);
    }
  });

  test('the app starts upright and may turn sideways', () => {
    const { manifest, plist } = built[keys];
    expect(manifest).toContain('android:screenOrientation="portrait"');
    expect(plist).toContain('EXDefaultScreenOrientationMask</key><string>UIInterfaceOrientationMaskPortrait<');
    expect(plist.match(/UISupportedInterfaceOrientations<.*?<\/array>/)[0]).toContain('LandscapeLeft');
  });

  test('iOS starts in a scene, as the iOS 27 SDK demands', () => {
    const { plist, read } = built[keys];
    expect(plist).toMatch(/UIApplicationSceneManifest.*UISceneDelegateClassName/s);
    expect(read(`${IOS}/AppDelegate.swift`)).toContain('ExpoReactNativeFactoryProvider');
    expect(read(`${IOS}/AppDelegate.swift`)).not.toContain('UIWindow(frame');
  });

  test('there is room for the catalogue, and Apple sign-in is on', () => {
    const { gradle, read } = built[keys];
    expect(gradle).toContain('AsyncStorage_db_size_in_MB=256');
    expect(read(`${IOS}/WaterPlaySpotMap.entitlements`)).toContain('com.apple.developer.applesignin');
  });
});

test('without keys, Google and Kakao are left out and the app knows that Android has no map', () => {
  const { manifest, plist, linked, extra } = built.none;
  expect(manifest).not.toMatch(/geo\.API_KEY|com\.kakao/);
  expect(plist).not.toMatch(/KAKAO_APP_KEY|googleusercontent/);
  expect(linked).toContain('react-native-maps');
  expect(linked).not.toContain(KAKAO);
  expect(linked).not.toContain(GOOGLE);
  expect(extra.hasAndroidMapKey).toBe(false);
});

test('with keys, the map, Google and Kakao are set up', () => {
  const { manifest, plist, gradle, linked, extra, read } = built.all;
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="made-up-map-key"');
  expect(extra.hasAndroidMapKey).toBe(true);
  expect(plist).toContain('<string>com.googleusercontent.apps.1-ios</string>');
  expect(plist).toContain('<string>kakaoabc123</string>');
  expect(plist).toContain('<string>kakaokompassauth</string>');
  expect(read(`${IOS}/AppDelegate.swift`)).toContain('isKakaoTalkLoginUrl');
  expect(manifest).toContain('android:scheme="kakaoabc123"');
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('>abc123<');
  expect(gradle).toContain('android.kotlinVersion=2.1.20');
  expect(gradle).toContain('devrepo.kakao.com');
  expect(linked).toEqual(expect.arrayContaining([KAKAO, GOOGLE]));
});
