import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../common/ConfirmSheet';

const DeactivateSheet = ({ name, ...sheetProps }) => {
  const { t } = useTranslation('admin');

  return (
    <ConfirmSheet
      isDestructive
      requiresNetwork
      title={t('deactivateTitle', { name })}
      confirmLabel={t('actions.deactivate')}
      {...sheetProps}
    />
  );
};

export default DeactivateSheet;
