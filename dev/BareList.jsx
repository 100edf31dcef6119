import { FlatList, StyleSheet, Text } from 'react-native';

const ROW_HEIGHT = 58;

const renderItem = ({ item }) => <Text style={styles.row}>{item.key}</Text>;
const getItemLayout = (_, index) => ({ length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index });

/** Rows of plain text: what the benchmark holds the grid's scrolling against. */
export const BareList = ({ length }) => (
  <FlatList
    data={Array.from({ length }, (_, i) => ({ key: `Field ${i + 1}` }))}
    renderItem={renderItem}
    getItemLayout={getItemLayout}
    windowSize={5}
    strictMode
    id="bare-list"
  />
);

const styles = StyleSheet.create({ row: { height: ROW_HEIGHT } });
