import { FlatList, ScrollView } from 'react-native';

/**
 * A browser reports the end of a scroll a moment late. If another screen has covered the list by
 * then, the report is of an empty box at the top, and the list would drop the rows that it shows.
 * @param {import('react-native').ScrollViewProps} props
 */
const renderScroller = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
  />
);

/**
 * Every long list.
 * @template Row
 * @param {import('react-native').FlatListProps<Row> & { ref?: React.Ref<FlatList<Row>> }} props
 */
export const List = (props) => (
  <FlatList keyboardShouldPersistTaps="handled" renderScrollComponent={renderScroller} {...props} />
);
