import { useState } from 'react';
import { useCurrentUser } from '../../hooks/useSession';
import AccountSwitchPrompt from './AccountSwitchPrompt';

// While someone is signed in, renders its children only after they confirm.
const AccountSwitchGuard = ({ children }) => {
  const currentUser = useCurrentUser();
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (currentUser && !isConfirmed) {
    return (
      <AccountSwitchPrompt
        email={currentUser.email}
        onConfirm={() => setIsConfirmed(true)}
      />
    );
  }
  return children;
};

export default AccountSwitchGuard;
