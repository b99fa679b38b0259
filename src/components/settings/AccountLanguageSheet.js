import { useLanguages, useUpdateAccount } from '../../hooks/useAccount';
import LanguageSheet from '../common/LanguageSheet';

const AccountLanguageSheet = ({ user, onClose }) => {
  const { data: languages } = useLanguages();
  const updateAccount = useUpdateAccount();

  return (
    <LanguageSheet
      languages={languages?.map(({ code }) => code)}
      value={user.language}
      onSelect={language => updateAccount.mutateAsync({ language })}
      onClose={onClose}
    />
  );
};

export default AccountLanguageSheet;
