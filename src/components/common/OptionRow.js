import { COLORS } from '../../constants/theme';
import Icon from './Icon';
import ListRow from './ListRow';

const OptionRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={
      isSelected && <Icon name="check" size={22} color={COLORS.primary} />
    }
    {...rowProps}
  />
);

export default OptionRow;
