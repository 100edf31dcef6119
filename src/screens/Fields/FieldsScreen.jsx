import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  EmptyState,
  Fill,
  FloatingButton,
  HeaderButton,
  Screen,
  showToast,
} from '../../components/index.js';
import { CONTENT_WIDTH } from '../../constants/theme.js';
import { useSortedFields } from '../../store/format.js';
import { FieldList } from './list/FieldList.jsx';
import { FieldsMap } from './list/FieldsMap.jsx';
import { OfflineBanner } from './OfflineBanner.jsx';

function MapAndList({ fields }) {
  const wide = useWindowDimensions().width > CONTENT_WIDTH;
  const [query, setQuery] = useState('');
  const [expanded, setExpanded] = useState(false);
  // On a phone, the keyboard leaves room for the matches or the map, not both.
  const showsMap = wide || expanded || !query;

  return (
    <Fill style={wide && styles.sideBySide}>
      {showsMap && <FieldsMap fields={fields} expanded={expanded} onExpand={setExpanded} />}
      {!expanded && (
        <Fill style={!wide && styles.underMap}>
          <FieldList fields={fields} query={query} onSearch={setQuery} />
        </Fill>
      )}
    </Fill>
  );
}

export function FieldsScreen({ navigation }) {
  const { t } = useTranslation();
  const fields = useSortedFields();
  const importing = {
    icon: 'download-outline',
    label: t('fields.import'),
    onPress: () => navigation.navigate('Import'),
  };

  function add() {
    if (fields.length < LIMITS.fields) navigation.navigate('DrawField');
    else showToast(t('common.errors.too-many-fields', { limit: LIMITS.fields }), { fault: true });
  }

  return (
    <Screen
      title={t('common.tabs.Fields')}
      actions={fields.length > 0 && <HeaderButton {...importing} />}
    >
      <OfflineBanner />
      {fields.length ? (
        <>
          <MapAndList fields={fields} />
          <FloatingButton label={t('fields.add')} onPress={add} />
        </>
      ) : (
        <EmptyState icon="map-outline" title={t('fields.emptyTitle')} text={t('fields.emptyText')}>
          <Button icon="add" label={t('fields.addFirst')} onPress={add} />
          <Button kind="quiet" {...importing} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, underMap: { flex: 1.4 } });
