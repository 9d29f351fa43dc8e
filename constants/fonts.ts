import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.normal]: require('../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/Inter-Bold.ttf'),
};
