import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

export function useAppServices() {
  return useContext(ServicesContext);
}

export function useSessionState(selector) {
  return useStore(useAppServices().sessionStore, selector);
}

// Returns null while nobody is signed in.
export function useUserServices() {
  return useSessionState(state => state.userServices);
}
