import { useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';

/** Hides the floating bar on the calling tab while `isHidden` is true. */
export function useHideTabBar(isHidden: boolean): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: isHidden ? { display: 'none' } : undefined });
  }, [navigation, isHidden]);
}
