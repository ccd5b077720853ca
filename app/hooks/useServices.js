import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the long-lived objects that startApp creates. */
export function useServices() {
  return useContext(ServicesContext);
}
