import { useTranslation } from 'react-i18next';
import Button from './Button';
import NoteBox from './NoteBox';

const DiscardPrompt = ({ onDiscard, onCancel }) => {
  const { t } = useTranslation();

  return (
    <>
      <NoteBox title={t('discard.title')} text={t('discard.message')} />
      <Button
        variant="danger"
        label={t('actions.discard')}
        onPress={onDiscard}
      />
      <Button
        variant="secondary"
        label={t('discard.keepEditing')}
        onPress={onCancel}
      />
    </>
  );
};

export default DiscardPrompt;
