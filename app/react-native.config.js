/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

// CocoaPods and Gradle read this file themselves, without the settings that Expo's commands load.
for (const file of ['.env.local', '.env'].map((name) => join(__dirname, name))) {
  if (existsSync(file)) process.loadEnvFile(file);
}

const linkedIf = (key) => (key ? {} : { platforms: { ios: null, android: null } });

// Kakao's iOS module stops the app when it starts without a key, so a keyless provider is not linked at all.
module.exports = {
  dependencies: {
    '@react-native-seoul/kakao-login': linkedIf(process.env.EXPO_PUBLIC_KAKAO_APP_KEY),
    '@react-native-google-signin/google-signin': linkedIf(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  },
};
