import { createThreadSchema, normalizeLine } from '@domelda/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useCreateThread } from '../../hooks/useThreads';
import { formatResidentUnit } from '../../utils/formatters';
import { getLanguageName } from '../../utils/languageNames';
import AppText from '../common/AppText';
import FormSheet from '../common/FormSheet';
import FormTextField from '../common/FormTextField';
import NoteBox from '../common/NoteBox';
import PickerField from '../common/PickerField';
import UserPickerSheet from '../pickers/UserPickerSheet';

const AddResidentSheet = ({ ticket, threads, onCreated, onClose }) => {
  const { t } = useTranslation('threads');
  const { mutateAsync: createThread } = useCreateThread();
  const [resident, setResident] = useState(null);
  const [isPicking, setIsPicking] = useState(false);
  const form = useForm({
    schema: createThreadSchema,
    initialValues: { residentId: null, subject: '' },
    onSubmit: async values => {
      const thread = await createThread({ ...values, ticketId: ticket.id });
      onClose();
      onCreated(thread.id);
    },
  });
  const subject = normalizeLine(form.values.subject);
  const hasThread = threads.some(
    ({ residentId }) => residentId === resident?.id,
  );
  const unit = resident?.units.find(
    ({ propertyId }) => propertyId === ticket.propertyId,
  );

  const handleSelectResident = user => {
    setResident(user);
    form.setFieldValue('residentId', user.id);
  };

  return (
    <FormSheet
      title={t('addResident.title')}
      form={form}
      submitLabel={t('addResident.submit')}
      onClose={onClose}
    >
      <PickerField
        label={t('addResident.resident')}
        valueText={resident?.displayName}
        detail={unit && formatResidentUnit(unit)}
        error={
          hasThread
            ? t('errors:codes.thread_exists')
            : form.getFieldError('residentId')
        }
        onPress={() => setIsPicking(true)}
      />
      <FormTextField
        form={form}
        name="subject"
        label={t('addResident.subject')}
        placeholder={t('addResident.subjectPlaceholder')}
      />
      <NoteBox
        title={
          resident
            ? t('addResident.previewTitleNamed', { name: resident.displayName })
            : t('addResident.previewTitle')
        }
        text={subject && t('addResident.previewSubject', { subject })}
      >
        <AppText variant="small" color={COLORS.textSecondary}>
          {t('addResident.previewScope')}
        </AppText>
        {resident && (
          <AppText variant="small" color={COLORS.textSecondary}>
            {t('addResident.previewLanguage', {
              language: getLanguageName(resident.language),
            })}
          </AppText>
        )}
      </NoteBox>
      {isPicking && (
        <UserPickerSheet
          title={t('addResident.pickerTitle', {
            property: ticket.propertyName,
          })}
          filters={{ role: 'resident', propertyId: ticket.propertyId }}
          selectedId={resident?.id}
          emptyState={{
            icon: 'account-off-outline',
            title: t('addResident.noResidents'),
          }}
          onSelect={handleSelectResident}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormSheet>
  );
};

export default AddResidentSheet;
