import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/dates';
import IconRow from '../common/IconRow';

const DueDateRow = ({ dueDate }) => {
  const { t } = useTranslation('workOrders');

  if (!dueDate) {
    return null;
  }
  return (
    <IconRow icon="calendar-outline">
      {t('dueOn', { date: formatCalendarDate(dueDate) })}
    </IconRow>
  );
};

export default DueDateRow;
