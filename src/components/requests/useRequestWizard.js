import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCurrentUser } from '../../hooks/useSession';
import { hasContent } from '../../stores/draftStore';
import { useTicketDraft } from '../tickets/useTicketDraft';
import { buildRequest, validateRequest } from './requestDraft';

// Android's back button and the header send GO_BACK; iOS's swipe sends POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

// The step index is part of the draft, so it survives a restart. Each of
// `steps` has the `fieldNames` that must be valid to continue.
export function useRequestWizard(steps) {
  const navigation = useNavigation();
  const { units } = useCurrentUser();
  const {
    draft,
    areErrorsVisible,
    submitErrorText,
    changeDraft,
    showErrors,
    clearErrors,
    discardDraft,
    submitDraft,
  } = useTicketDraft();

  const { stepIndex = 0 } = draft;
  const isLastStep = stepIndex === steps.length - 1;
  const request = buildRequest(draft, units);
  const { values, fieldErrors = {} } = validateRequest(request);

  const showStep = index => {
    clearErrors();
    changeDraft({ stepIndex: index });
  };

  const completeStep = async () => {
    if (steps[stepIndex].fieldNames.some(name => fieldErrors[name])) {
      showErrors();
    } else if (isLastStep) {
      await submitDraft(values);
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
