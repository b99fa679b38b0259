import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import ErrorMessage from '../../components/common/ErrorMessage';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import NewTicketFields from '../../components/tickets/NewTicketFields';
import {
  DRAFT_DEFAULTS,
  validateTicketDraft,
} from '../../components/tickets/ticketDraft';
import { useTicketDraft } from '../../components/tickets/useTicketDraft';
import { hasContent } from '../../stores/draftStore';
import { getFieldErrorText } from '../../utils/errorText';

const NewTicketScreen = () => {
  const { t } = useTranslation('tickets');
  const form = useTicketDraft();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const draft = { ...DRAFT_DEFAULTS, ...form.draft };
  const { values, fieldErrors } = validateTicketDraft(draft);
  const visibleErrors = form.areErrorsVisible ? fieldErrors : undefined;

  const getFieldError = name =>
    visibleErrors?.[name] && getFieldErrorText(visibleErrors[name]);

  const handleSubmit = () =>
    fieldErrors ? form.showErrors() : form.submitDraft(values);

  return (
    <Screen
      title={t('newTicket')}
      backType="close"
      actions={[
        hasContent(draft) && {
          icon: 'trash-can-outline',
          label: t('form.discardDraft'),
          onPress: () => setIsConfirmingDiscard(true),
        },
      ]}
      footer={
        <>
          <ErrorMessage
            text={visibleErrors ? t('form.invalid') : form.submitErrorText}
          />
          <Button label={t('form.submit')} onPress={handleSubmit} />
        </>
      }
    >
      <ScrollContent>
        <NewTicketFields
          draft={draft}
          getFieldError={getFieldError}
          onChange={form.changeDraft}
        />
      </ScrollContent>
      {isConfirmingDiscard && (
        <ConfirmSheet
          isDestructive
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('common:actions.discard')}
          onConfirm={form.discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
};

export default NewTicketScreen;
