import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, Card, Fill, Row, Sheet } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';

const FIRST_ROWS = 4;

/** A card of the preview, with the first of its `items`. All of them open in a sheet. */
export function PreviewList({ title, text, tone, items, renderRow, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [showingAll, setShowingAll] = useState(false);
  if (!items.length && showingAll) setShowingAll(false);
  if (!items.length) return null;
  const total = format.number(items.length);

  return (
    <Card flush role="group" aria-label={title} style={styles.rows}>
      <View style={styles.head}>
        <Row>
          <Fill>
            <AppText kind="heading" role="heading">
              {title}
            </AppText>
          </Fill>
          <Badge label={total} tone={tone} />
        </Row>
        {!!text && (
          <AppText kind="small" muted>
            {text}
          </AppText>
        )}
      </View>
      {children}
      {items.slice(0, FIRST_ROWS).map((item, i) => (
        <Fragment key={i}>{renderRow(item)}</Fragment>
      ))}
      {items.length > FIRST_ROWS && (
        <Button
          kind="quiet"
          label={t('exchange.showAll', { total })}
          onPress={() => setShowingAll(true)}
        />
      )}
      {showingAll && (
        <Sheet tall title={title} onClose={() => setShowingAll(false)}>
          <FlatList
            data={items}
            tabIndex={0}
            keyExtractor={(_, i) => String(i)}
            initialNumToRender={14}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) => renderRow(item)}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.xs, padding: space.lg, paddingBottom: space.xs },
  rows: { paddingBottom: space.sm },
});
