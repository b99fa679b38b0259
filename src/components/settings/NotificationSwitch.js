import { useUpdateAccount } from '../../hooks/useAccount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useSession';
import SwitchRow from '../common/SwitchRow';

// Saves the account's `fieldName`. Shows the new value while the request is
// pending, and reverts if it fails.
const NotificationSwitch = ({ fieldName, ...rowProps }) => {
  const user = useCurrentUser();
  const { mutateAsync, isPending, variables } = useUpdateAccount();
  const [saveValue] = useAsyncAction(value =>
    mutateAsync({ [fieldName]: value }),
  );

  return (
    <SwitchRow
      requiresNetwork
      value={isPending ? variables[fieldName] : user[fieldName]}
      onChange={saveValue}
      {...rowProps}
    />
  );
};

export default NotificationSwitch;
