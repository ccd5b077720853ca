import { AppState } from 'react-native';

/**
 * Tracks which screens are visible. It listens from launch, because a listener that a screen registers after mounting
 * can miss that screen's first appearance.
 */
export function createScreenTracker(navigation) {
  const visibilityByComponentId = new Map();
  const listeners = new Set();
  let isInForeground = true;

  function notifyListeners() {
    listeners.forEach(listener => listener());
  }

  function setVisibility(componentId, isVisible) {
    visibilityByComponentId.set(componentId, isVisible);
    notifyListeners();
  }

  navigation.events().registerComponentDidAppearListener(({ componentId }) => setVisibility(componentId, true));
  navigation.events().registerComponentDidDisappearListener(({ componentId }) => setVisibility(componentId, false));

  AppState.addEventListener('change', state => {
    // iOS reports 'inactive' under a system dialog, where the screen is still visible.
    isInForeground = state !== 'background';
    notifyListeners();
  });

  return {
    hasAppeared: componentId => visibilityByComponentId.has(componentId),
    isCovered: componentId => visibilityByComponentId.get(componentId) === false,
    isVisible: componentId => isInForeground && visibilityByComponentId.get(componentId) === true,
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    }
  };
}
