import { useAsyncAction } from '../../hooks/useAsyncAction';
import BottomSheet from './BottomSheet';
import Divider from './Divider';
import OptionRow from './OptionRow';
import PagedList from './PagedList';
import SearchField from './SearchField';

// Picks one record of a paged list. fixedOptions, each { id, title }, precede
// the records while the search is empty; onSelect receives either kind.
const PickerSheet = ({
  title,
  query,
  search,
  onSearch,
  getRowProps,
  fixedOptions = [],
  selectedId,
  emptyState,
  onSelect,
  onClose,
}) => {
  const [handleSelect] = useAsyncAction(option => {
    onClose();
    return onSelect(option);
  });

  const renderOption = ({ item }) => (
    <OptionRow
      isSelected={item.id === selectedId}
      onPress={() => handleSelect(item)}
      {...(fixedOptions.includes(item)
        ? { title: item.title }
        : getRowProps(item))}
    />
  );

  return (
    <BottomSheet isFullHeight hasList title={title} onClose={onClose}>
      <SearchField onSearch={onSearch} />
      <PagedList
        testID="picker-list"
        query={query}
        search={search}
        leadingItems={search ? [] : fixedOptions}
        emptyState={emptyState}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
      />
    </BottomSheet>
  );
};

export default PickerSheet;
