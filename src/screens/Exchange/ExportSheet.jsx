import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { ListRow, Sheet, showToast, useAction } from '../../components/index.js';
import { colours, space } from '../../constants/theme.js';
import { useServices, useWorkspace } from '../../store/context.js';
import { printFarm, saveFarmAs } from '../../store/exchange/exportFarm.js';
import { useFormat } from '../../store/format.js';
import { useToday } from '../../store/today.js';
import { nextFrame } from './nextFrame.js';

const ICONS = {
  print: 'print-outline',
  xlsx: 'grid-outline',
  csv: 'document-text-outline',
  geojson: 'map-outline',
};

export function ExportSheet({ onClose }) {
  const { t } = useTranslation();
  const services = useServices();
  const { records } = useWorkspace();
  const format = useFormat();
  const today = useToday();
  const [chosen, setChosen] = useState(null);

  const [exportAs, busy] = useAction(async (kind) => {
    const context = { services, records, today, format, t };
    setChosen(kind);
    await nextFrame();
    if (kind === 'print') {
      await printFarm(context);
    } else {
      const name = await saveFarmAs(kind, context);
      if (!name) return;
      showToast(t('exchange.export.saved', { name }));
    }
    onClose();
  }, 'exchange');

  return (
    <Sheet
      title={t('exchange.export.title')}
      subtitle={t('exchange.export.subtitle')}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.list}>
        {Object.entries(ICONS).map(([kind, icon]) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`exchange.export.${kind}.title`)}
            detail={t(`exchange.export.${kind}.detail`)}
            end={null}
            disabled={busy}
            onPress={() => exportAs(kind)}
          >
            {busy && kind === chosen && <ActivityIndicator aria-hidden color={colours.green} />}
          </ListRow>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.lg } });
