import { NO_ASSIGNEE } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../common/BottomSheet';
import OptionSheet from '../common/OptionSheet';
import QueryFallback from '../common/QueryFallback';

// managersQuery is the result of useAllManagers. onAssign receives an id or null.
const AssigneeSheet = ({ assigneeId, managersQuery, onAssign, onClose }) => {
  const { t } = useTranslation('tickets');
  const title = t('fields.assignee');

  if (!managersQuery.isComplete) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <QueryFallback query={managersQuery} />
      </BottomSheet>
    );
  }
  return (
    <OptionSheet
      requiresNetwork
      title={title}
      options={[
        { value: NO_ASSIGNEE, label: t('common:unassigned') },
        ...managersQuery.items.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        })),
      ]}
      value={assigneeId ?? NO_ASSIGNEE}
      onSelect={value => onAssign(value === NO_ASSIGNEE ? null : value)}
      onClose={onClose}
    />
  );
};

export default AssigneeSheet;
