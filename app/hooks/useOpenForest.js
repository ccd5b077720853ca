import { Keyboard } from 'react-native';

import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

/** Returns a function that opens Forest detail for a forest id. */
export function useOpenForest() {
  const { pushScreen } = useNavigation();

  return function openForest(forestId) {
    Keyboard.dismiss();
    pushScreen(SCREENS.forestDetail, { forestId });
  };
}
