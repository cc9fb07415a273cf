import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the device services that the entry point passed to `createAppRuntime`. */
export function useServices() {
  return useContext(RuntimeContext).services;
}
