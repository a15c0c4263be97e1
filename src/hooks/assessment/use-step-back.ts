import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Makes Android's back button and the iOS swipe call `onBack` instead of leaving the route. */
export function useStepBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });
}
