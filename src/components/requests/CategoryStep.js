import { TICKET_CATEGORIES } from '@domelda/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { COLORS } from '../../constants/theme';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import EmergencyHint from './EmergencyHint';

// In a lower window, the emergency hint would be off screen under the categories.
const MIN_WINDOW_HEIGHT = 760;

const CategoryStep = ({ request, onChange }) => {
  const { t } = useTranslation('requests');
  const { height, fontScale } = useWindowDimensions();
  const isHintFirst = height / fontScale < MIN_WINDOW_HEIGHT;
  const checkIcon = <Icon name="check" size={24} color={COLORS.primary} />;

  return (
    <>
      {isHintFirst && <EmergencyHint />}
      {TICKET_CATEGORIES.map(category => (
        <ListRow
          key={category}
          isCard
          title={t(`common:category.${category}`)}
          subtitle={t(`wizard.category.examples.${category}`)}
          {...CATEGORY_APPEARANCE[category]}
          trailing={category === request.category ? checkIcon : undefined}
          onPress={() => onChange({ category, stepIndex: 1 })}
        />
      ))}
      {!isHintFirst && <EmergencyHint />}
    </>
  );
};

export default CategoryStep;
