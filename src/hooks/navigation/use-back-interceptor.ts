import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Gives the system back action to `onBack` while `isEnabled`, instead of leaving the route.
 * `router.replace`, `dismiss` and `dismissTo` still leave it.
 */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    // The iOS swipe removes the route natively, before a listener can prevent it.
    navigation.setOptions({ gestureEnabled: false });
    const removeListener = navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      handleBack();
    });
    return () => {
      removeListener();
      navigation.setOptions({ gestureEnabled: true });
    };
  }, [isEnabled, navigation]);
}
