import '@/global.css';

import * as SplashScreen from 'expo-splash-screen';

import { RootLayout } from '@/components/navigation/RootLayout';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default RootLayout;
