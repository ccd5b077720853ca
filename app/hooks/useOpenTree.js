import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

/** Returns a function that pushes the detail screen of a tree id. */
export function useOpenTree() {
  const { pushScreen } = useNavigation();

  return treeId => pushScreen(SCREENS.treeDetail, { treeId });
}
