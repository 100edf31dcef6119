import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  confirm,
  useAction,
} from '../../components/index.js';
import { centredColumn, space } from '../../constants/theme.js';
import { useRecords, useWorkspace } from '../../store/context.js';
import { useFormat } from '../../store/format.js';
import { useUnsentWork } from '../../store/sync/hooks.js';

const NAME_PARTS = {
  fields: (field) => [field.name],
  seasons: ({ fieldId, year, crop }, { fields }, format) => [
    fields.get(fieldId)?.name,
    year,
    crop && format.crop(crop),
  ],
  preferences: ({ fieldId }, { fields }) => [fields.get(fieldId)?.name],
  notes: (note) => [note.title],
  photos: ({ noteId }, { notes }) => [notes.get(noteId)?.title],
  messages: (message) => [message.text],
  settings: () => [],
};

function ChangeCard({ change }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useWorkspace();
  const name = useRecords((tables) =>
    NAME_PARTS[change.collection](change.record, tables, format).filter(Boolean).join(' · '),
  );
  const [giveUp, busy] = useAction(() => sync.takeServerCopy(change), 'account');

  async function ask() {
    const agreed = await confirm({
      title: t('account.refused.takeQuestion'),
      text: t('account.refused.takeWarning'),
      confirmLabel: t('account.refused.take'),
      danger: true,
    });
    if (agreed) await giveUp();
  }

  return (
    <Card style={styles.card}>
      <AppText kind="small" muted>
        {t(`account.refused.kinds.${change.collection}`)}
      </AppText>
      {!!name && (
        <AppText kind="strong" numberOfLines={6}>
          {name}
        </AppText>
      )}
      <Button
        kind="second"
        label={t('account.refused.take')}
        busy={busy}
        onPress={ask}
        style={styles.button}
      />
    </Card>
  );
}

export function RefusedChangesScreen() {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { refused } = useUnsentWork();
  const [retry, retrying] = useAction(sync.retryRefused, 'account');
  const [retried, setRetried] = useState(false);
  const title = t('account.refused.title');

  if (retrying || !refused.length)
    return (
      <Screen title={title}>
        <EmptyState
          busy={retrying}
          icon="cloud-done-outline"
          title={retrying ? t('account.sync.running') : t('account.refused.none')}
        />
      </Screen>
    );

  return (
    <Screen
      title={title}
      footer={
        <Button icon="sync" label={t('common.retry')} onPress={() => retry().then(setRetried)} />
      }
    >
      <FlatList
        data={refused}
        keyExtractor={({ collection, record }) => `${collection}/${record.id}`}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          retried ? (
            <Notice tone="fault" text={t('account.refused.again')} />
          ) : (
            <Notice tone="caution" text={t('account.refused.why', { limit: LIMITS.fields })} />
          )
        }
        renderItem={({ item }) => <ChangeCard change={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    ...centredColumn,
    gap: space.md,
    padding: space.lg,
  },
  card: { gap: 0 },
  button: { marginTop: space.md },
});
