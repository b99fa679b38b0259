import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProviders } from '../../hooks/useProviders';
import { useCurrentUser } from '../../hooks/useSession';
import PickerSheet from '../common/PickerSheet';
import { formatProviderDetail } from './workOrderTexts';

function getRowProps(provider) {
  return {
    title: provider.companyName,
    subtitle: formatProviderDetail(provider),
  };
}

const ProviderPickerSheet = ({ onOpenDirectory, ...pickerProps }) => {
  const { t } = useTranslation('workOrders');
  const { isAdmin } = useCurrentUser();
  const [search, setSearch] = useState('');
  const query = useProviders({ active: true, search });

  return (
    <PickerSheet
      title={t('provider.choose')}
      query={query}
      search={search}
      onSearch={setSearch}
      getRowProps={getRowProps}
      emptyState={{
        icon: 'account-hard-hat-outline',
        title: t('provider.empty.title'),
        message: isAdmin
          ? t('provider.empty.adminMessage')
          : t('provider.empty.managerMessage'),
        action: isAdmin &&
          onOpenDirectory && {
            label: t('provider.empty.action'),
            onPress: onOpenDirectory,
          },
      }}
      {...pickerProps}
    />
  );
};

export default ProviderPickerSheet;
