import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';

// The inline calendar reports no tap on its highlighted day, so a button confirms the date.
const CalendarSheet = ({
  title,
  value,
  onChange,
  onDismiss,
  ...pickerProps
}) => {
  const { t } = useTranslation();
  const { DatePicker } = useDevice().components;
  const [draftDate, setDraftDate] = useState(value);

  return (
    <BottomSheet
      title={title}
      footer={
        <Button label={t('actions.done')} onPress={() => onChange(draftDate)} />
      }
      onClose={onDismiss}
    >
      <DatePicker value={draftDate} onChange={setDraftDate} {...pickerProps} />
    </BottomSheet>
  );
};

export default CalendarSheet;
