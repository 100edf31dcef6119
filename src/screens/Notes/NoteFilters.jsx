import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { ANY } from '../../domain/notes/list.js';
import { useRecords } from '../../store/context.js';
import { FieldChoice } from './FieldChoice.jsx';

export function NoteFilters({ filter, onChange, style }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const field = useRecords((state) => state.fields.get(filter.fieldId));
  const allFields = { value: ANY, title: t('notes.allFields') };
  const anyField = filter.fieldId === ANY;
  const fieldLabel = anyField ? allFields.title : (field?.name ?? t('notes.noField'));

  return (
    <Row wrap style={[styles.filters, style]}>
      <Row wrap role="radiogroup" aria-label={t('notes.statusFilter')} style={styles.wide}>
        {[ANY, 'open', 'resolved'].map((status) => (
          <Chip
            key={status}
            role="radio"
            label={t(`notes.filter.${status}`)}
            selected={status === filter.status}
            onPress={() => onChange({ ...filter, status })}
            style={styles.wide}
          />
        ))}
      </Row>
      <Chip
        icon="funnel-outline"
        label={fieldLabel}
        aria-label={`${t('notes.fieldFilter')}: ${fieldLabel}`}
        tone={anyField ? undefined : 'good'}
        onPress={() => setChoosing(true)}
        style={styles.wide}
      />
      {choosing && (
        <FieldChoice
          title={t('notes.fieldFilter')}
          first={[allFields]}
          value={filter.fieldId}
          onPick={(fieldId) => onChange({ ...filter, fieldId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.md },
  wide: { flexGrow: 1, maxWidth: '100%' },
});
