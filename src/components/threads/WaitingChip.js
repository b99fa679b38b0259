import { OVERDUE_REPLY_HOURS } from '@domelda/domain';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDurationSince } from '../../utils/dates';
import Chip from '../common/Chip';

const REFRESH_INTERVAL_MS = 60_000;

const WaitingChip = ({ needsReplySince }) => {
  const { t } = useTranslation('threads');
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isOverdue =
    moment(currentTime).diff(needsReplySince, 'hours') >= OVERDUE_REPLY_HOURS;

  useEffect(() => {
    const interval = setInterval(
      () => setCurrentTime(Date.now()),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  return (
    <Chip
      label={t('needsReply.waiting', {
        duration: formatDurationSince(needsReplySince),
      })}
      tone={isOverdue ? 'danger' : 'warning'}
    />
  );
};

export default WaitingChip;
