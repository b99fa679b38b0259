import { useMutation } from '@tanstack/react-query';
import {
  acceptInvite,
  acceptMagicLink,
  requestMagicLink,
  signInWithPassword,
} from '../services/api/authApi';
import { useAppServices, useSessionState } from './useServices';

function useSignInMutation(requestCredentials) {
  const { anonymousHttp, sessionManager } = useAppServices();
  return useMutation({
    async mutationFn(body) {
      const credentials = await requestCredentials(anonymousHttp, body);
      await sessionManager.signIn(credentials);
      return credentials.user;
    },
  });
}

export function useSessionStatus() {
  return useSessionState(state => state.status);
}

export function useIsSessionExpired() {
  return useSessionState(state => state.isExpired);
}

// Returns the account record, offline too, or null while nobody is signed in.
export function useCurrentUser() {
  return useSessionState(state => state.user);
}

export function useSignIn() {
  return useSignInMutation(signInWithPassword);
}

export function useAcceptMagicLink() {
  return useSignInMutation(acceptMagicLink);
}

export function useAcceptInvite() {
  return useSignInMutation(acceptInvite);
}

export function useRequestMagicLink() {
  const { anonymousHttp } = useAppServices();
  return useMutation({
    mutationFn: body => requestMagicLink(anonymousHttp, body),
  });
}

// Deletes unsent entries too: warn first if useUnsentCount() is above 0.
export function useSignOut() {
  const { sessionManager } = useAppServices();
  return useMutation({ mutationFn: sessionManager.signOut });
}
