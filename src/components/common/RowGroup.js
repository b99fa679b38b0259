import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Card from './Card';
import Divider from './Divider';

// A card of rows with a divider between them.
const RowGroup = ({ children }) => (
  <Card style={styles.group}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;

const styles = StyleSheet.create({
  group: { gap: 2, paddingVertical: SPACING.xs },
});
