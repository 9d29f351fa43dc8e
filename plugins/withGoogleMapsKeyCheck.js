const { withAppBuildGradle } = require('expo/config-plugins');

const GRADLE_FAILURE = `
throw new GradleException("GOOGLE_MAPS_API_KEY is not set, and the map crashes on Android without it. Set it and run: npx expo prebuild --platform android")
`;

/**
 * Fails the Android build if it has no Google Maps key. The check lives in Gradle so that Metro,
 * `expo export` and iOS builds work without a key.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ hasApiKey: boolean }>}
 */
module.exports = function withGoogleMapsKeyCheck(config, { hasApiKey }) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const contents = gradleConfig.modResults.contents.replace(GRADLE_FAILURE, '');
    gradleConfig.modResults.contents = hasApiKey ? contents : contents + GRADLE_FAILURE;
    return gradleConfig;
  });
};
