import { useMemo } from 'react';
import { useStore } from 'zustand';
import { selectDraft } from '../stores/draftStore';
import { useUserServices } from './useServices';

export { NEW_TICKET_DRAFT_KEY } from '../stores/draftStore';

// Re-renders only when the selected value changes, so `selector` must not
// build a new object.
export function useDraft(draftKey, selector = draft => draft) {
  const { draftStore } = useUserServices();
  return useStore(draftStore, state => selector(selectDraft(state, draftKey)));
}

// Does not subscribe: typing re-renders no caller of this hook.
export function useDraftActions() {
  const { draftStore } = useUserServices();
  return useMemo(() => {
    const { getDraft, updateDraft, clearDraft } = draftStore;
    return { getDraft, updateDraft, clearDraft };
  }, [draftStore]);
}
