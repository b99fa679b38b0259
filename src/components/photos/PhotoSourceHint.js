import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDevice } from '../../hooks/useDevice';
import NoteBox from '../common/NoteBox';
import TextLink from '../common/TextLink';

// `reason` is 'cameraDenied', 'libraryDenied' or 'cameraUnavailable'.
const PhotoSourceHint = ({ reason }) => {
  const { t } = useTranslation('photos');
  const { permissions } = useDevice();
  const [openSettings] = useAsyncAction(() => permissions.openSettings());

  return (
    <NoteBox text={t(`hints.${reason}`)}>
      {reason !== 'cameraUnavailable' && (
        <TextLink
          label={t('common:actions.openSettings')}
          onPress={() => openSettings()}
          style={styles.link}
        />
      )}
    </NoteBox>
  );
};

export default PhotoSourceHint;

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
