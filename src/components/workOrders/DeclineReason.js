import { useTranslation } from 'react-i18next';
import NoteBox from '../common/NoteBox';
import TextExcerpt from './TextExcerpt';
import { getDeclineReasonSource } from './workOrderTexts';

// The full text and its original are a message in the thread.
const DeclineReason = ({ workOrder }) => {
  const { t } = useTranslation('workOrders');

  if (!workOrder.declineReason) {
    return null;
  }
  return (
    <NoteBox title={t('decline.reason')}>
      <TextExcerpt source={getDeclineReasonSource(workOrder)} />
    </NoteBox>
  );
};

export default DeclineReason;
