import { useTranslation } from 'react-i18next';
import Chip from '../common/Chip';

const LongRunnerChip = () => {
  const { t } = useTranslation('tickets');
  return <Chip tone="danger" icon="clock-outline" label={t('longRunner')} />;
};

export default LongRunnerChip;
