import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import {
  NEW_TICKET_DRAFT_KEY,
  useDraft,
  useDraftActions,
} from '../../hooks/useDrafts';
import { useSubmitTicket } from '../../hooks/useOfflineQueue';
import { useCurrentUser } from '../../hooks/useSession';
import { hasContent } from '../../stores/draftStore';
import { getErrorText } from '../../utils/errorText';
import { buildRequest, validateRequest } from './requestDraft';

// Android's back button and the header send GO_BACK; iOS's swipe sends POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

// The wizard's state is its draft, so it survives a restart. Each of `steps`
// has the `fieldNames` that must be valid to continue.
export function useRequestWizard(steps) {
  const navigation = useNavigation();
  const { units } = useCurrentUser();
  const storedDraft = useDraft(NEW_TICKET_DRAFT_KEY);
  const { updateDraft, clearDraft } = useDraftActions();
  const submitTicket = useSubmitTicket();
  // Submitting clears the stored draft while this screen is still visible.
  const [submittedDraft, setSubmittedDraft] = useState(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [submitErrorText, setSubmitErrorText] = useState(null);

  const draft = submittedDraft ?? storedDraft;
  const { stepIndex = 0 } = draft;
  const isLastStep = stepIndex === steps.length - 1;
  const request = buildRequest(draft, units);
  const { values, fieldErrors = {} } = validateRequest(request);

  const changeDraft = changes => updateDraft(NEW_TICKET_DRAFT_KEY, changes);

  const clearErrors = () => {
    setAreErrorsVisible(false);
    setSubmitErrorText(null);
  };

  const showStep = index => {
    clearErrors();
    changeDraft({ stepIndex: index });
  };

  const discardDraft = () => {
    clearErrors();
    clearDraft(NEW_TICKET_DRAFT_KEY);
  };

  const submitRequest = async () => {
    clearErrors();
    setSubmittedDraft(draft);
    try {
      const ticketId = await submitTicket({ ...values, photos: draft.photos });
      navigation.replace('Ticket', { ticketId });
    } catch (error) {
      setSubmittedDraft(null);
      setSubmitErrorText(getErrorText(error));
    }
  };

  const completeStep = async () => {
    if (steps[stepIndex].fieldNames.some(name => fieldErrors[name])) {
      setAreErrorsVisible(true);
    } else if (isLastStep) {
      await submitRequest();
    } else {
      showStep(stepIndex + 1);
    }
  };

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      showStep(stepIndex - 1);
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    stepIndex,
    isLastStep,
    request,
    hasContent: hasContent(draft),
    fieldErrors: areErrorsVisible ? fieldErrors : {},
    submitErrorText,
    changeDraft,
    completeStep,
    discardDraft,
  };
}
