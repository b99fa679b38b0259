import { inviteUserSchema } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useInviteUser } from '../../hooks/useUsers';
import FormSheet from '../common/FormSheet';
import { showSuccessToast } from '../common/toast';
import EngineLanguageField from './EngineLanguageField';
import { includeUnit, suggestResidentType } from './residency';
import UserFields from './UserFields';

const NEW_RESIDENT = { unitIds: [], ownedUnitIds: [] };

// The role 'resident' requires `unit`, and the role 'provider' requires `provider`.
const InviteUserSheet = ({ role, unit, provider, onClose }) => {
  const { t } = useTranslation('admin');
  const { organisation } = useCurrentUser();
  const inviteUser = useInviteUser();
  const form = useSheetForm({
    schema: inviteUserSchema,
    initialValues: {
      displayName: '',
      email: '',
      phone: '',
      language: provider?.language ?? organisation.managerLanguage,
      ...(role === 'manager' && { isAdmin: false }),
      ...(unit && { residentType: suggestResidentType(unit) }),
    },
    onSave: async ({ residentType, ...values }) => {
      const { email } = await inviteUser.mutateAsync({
        ...values,
        role,
        providerId: provider?.id,
        ...(unit && includeUnit(NEW_RESIDENT, unit, residentType)),
      });
      showSuccessToast(t('users.inviteSent', { email }));
    },
    onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t(`users.invite.${role}`)}
      submitLabel={t('users.sendInvite')}
      onClose={onClose}
    >
      <UserFields form={form} />
      <EngineLanguageField form={form} name="language" />
    </FormSheet>
  );
};

export default InviteUserSheet;
