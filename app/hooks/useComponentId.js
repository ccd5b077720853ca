import { createContext, useContext } from 'react';

export const ComponentIdContext = createContext(null);

/** Returns react-native-navigation's id for the enclosing screen. */
export function useComponentId() {
  return useContext(ComponentIdContext);
}
