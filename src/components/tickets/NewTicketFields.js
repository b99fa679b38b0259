import { suggestTitle } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { NEW_TICKET_DRAFT_KEY } from '../../hooks/useDrafts';
import SegmentedChoice from '../common/SegmentedChoice';
import SelectField from '../common/SelectField';
import TextField from '../common/TextField';
import PhotoField from '../photos/PhotoField';
import PropertyFields from './PropertyFields';
import ResidentFields from './ResidentFields';
import { TICKET_SCOPES } from './ticketDraft';
import { listCategoryOptions } from './ticketLabels';

const NewTicketFields = ({ draft, getFieldError, onChange }) => {
  const { t } = useTranslation('tickets');
  const ScopeFields =
    draft.scope === 'resident' ? ResidentFields : PropertyFields;

  return (
    <>
      <SegmentedChoice
        label={t('form.scope')}
        hint={t(`form.scopeHints.${draft.scope}`)}
        options={TICKET_SCOPES.map(value => ({
          value,
          label: t(`form.scopes.${value}`),
        }))}
        value={draft.scope}
        onChange={scope => onChange({ scope })}
      />
      <ScopeFields
        draft={draft}
        getFieldError={getFieldError}
        onChange={onChange}
      />
      <SelectField
        label={t('fields.category')}
        icon="tag-outline"
        options={listCategoryOptions()}
        value={draft.category}
        error={getFieldError('category')}
        onChange={category => onChange({ category })}
      />
      <TextField
        multiline
        label={t('fields.description')}
        value={draft.text}
        error={getFieldError('originalText')}
        onChangeText={text => onChange({ text })}
      />
      <TextField
        label={t('fields.title')}
        hint={t('form.titleHint')}
        placeholder={draft.text.trim() && suggestTitle(draft.text)}
        value={draft.title}
        error={getFieldError('title')}
        onChangeText={title => onChange({ title })}
      />
      <PhotoField draftKey={NEW_TICKET_DRAFT_KEY} />
    </>
  );
};

export default NewTicketFields;
