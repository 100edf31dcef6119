import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ChoiceSheet,
  Fill,
  Icon,
  IconButton,
  PickerField,
  Row,
  StatStrip,
} from '../../components/index.js';
import { colours } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';

export function FileSummary({ fileName, plan, nameColumns, onNameColumn, onOtherFile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);

  const matched = plan.entries.filter((entry) => entry.status === 'matched').length;
  const counts = {
    new: plan.added.length,
    matched,
    cells: plan.changes.length,
    skipped: plan.skipped.length + plan.entries.length - plan.added.length - matched,
  };
  const stats = Object.entries(counts)
    .filter(([key, count]) => count || key === 'cells')
    .map(([key, count]) => ({ value: format.number(count), label: t(`exchange.counts.${key}`) }));
  const columns = nameColumns.map(({ id, title, column, examples }) => ({
    value: id,
    title: title || t('exchange.column', { number: column + 1 }),
    detail: examples.join(', '),
  }));

  return (
    <Card>
      <Row>
        <Icon name="document-text-outline" size={24} colour={colours.green} />
        <Fill>
          <AppText kind="strong" numberOfLines={2}>
            {fileName}
          </AppText>
        </Fill>
        <IconButton
          icon="folder-open-outline"
          label={t('exchange.chooseOther')}
          onPress={onOtherFile}
        />
      </Row>
      <StatStrip stats={stats} />
      {columns.length > 1 && (
        <PickerField
          label={t('exchange.nameColumn')}
          value={columns[0].title}
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <ChoiceSheet
          title={t('exchange.nameColumn')}
          options={columns}
          value={columns[0].value}
          onPick={onNameColumn}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
