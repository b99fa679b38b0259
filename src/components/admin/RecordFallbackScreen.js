import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';

// Replaces a RecordScreen while `query` has no data.
const RecordFallbackScreen = ({ title, query }) => (
  <Screen title={title}>
    <QueryFallback query={query} />
  </Screen>
);

export default RecordFallbackScreen;
