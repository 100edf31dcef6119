import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';
import { ListRow } from '../ListRow.jsx';
import { Sheet } from './Sheet.jsx';

/** A list of actions, each a ListRow's props. It closes before the chosen one runs. */
export function MenuSheet({ items, ...sheet }) {
  function choose(item) {
    sheet.onClose();
    item.onPress();
  }

  return (
    <Sheet {...sheet}>
      <ScrollView contentContainerStyle={styles.list}>
        {items.filter(Boolean).map((item) => (
          <ListRow key={item.title} end={null} {...item} onPress={() => choose(item)} />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.lg } });
