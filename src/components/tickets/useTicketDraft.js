import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  NEW_TICKET_DRAFT_KEY,
  useDraft,
  useDraftActions,
} from '../../hooks/useDrafts';
import { useSubmitTicket } from '../../hooks/useOfflineQueue';
import { getErrorText } from '../../utils/errorText';

// The state of a form for a new ticket. Its values are the stored draft, so
// they survive a restart. submitDraft queues the ticket and opens it.
export function useTicketDraft() {
  const navigation = useNavigation();
  const storedDraft = useDraft(NEW_TICKET_DRAFT_KEY);
  const { updateDraft, clearDraft } = useDraftActions();
  const submitTicket = useSubmitTicket();
  // Submitting clears the stored draft while the form is still visible.
  const [submittedDraft, setSubmittedDraft] = useState(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [submitErrorText, setSubmitErrorText] = useState(null);
  const draft = submittedDraft ?? storedDraft;

  const clearErrors = () => {
    setAreErrorsVisible(false);
    setSubmitErrorText(null);
  };

  const discardDraft = () => {
    clearErrors();
    clearDraft(NEW_TICKET_DRAFT_KEY);
  };

  const submitDraft = async ticketFields => {
    clearErrors();
    setSubmittedDraft(draft);
    try {
      const ticketId = await submitTicket({
        ...ticketFields,
        photos: draft.photos,
      });
      navigation.replace('Ticket', { ticketId });
    } catch (error) {
      setSubmittedDraft(null);
      setSubmitErrorText(getErrorText(error));
    }
  };

  return {
    draft,
    areErrorsVisible,
    submitErrorText,
    changeDraft: changes => updateDraft(NEW_TICKET_DRAFT_KEY, changes),
    showErrors: () => setAreErrorsVisible(true),
    clearErrors,
    discardDraft,
    submitDraft,
  };
}
