import { ExpoRoot } from 'expo-router';

/** In a file of its own, so that Fast Refresh does not register the app again when routes change. */
export function Routes() {
  return <ExpoRoot context={require.context('./app')} />;
}
