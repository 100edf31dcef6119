import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Fill,
  Icon,
  IconButton,
  ListRow,
  Row,
  Spinner,
} from '../../components/index.js';
import { TOUCH, colours, radii, space } from '../../constants/theme.js';
import { useOnline, useWorkspace } from '../../store/context.js';
import { useFormat } from '../../store/format.js';
import { useSyncStatus, useUnsentWork } from '../../store/sync/hooks.js';
import { errorText } from '../../utils/errorText.js';

function Identity() {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  return (
    <Row style={styles.identity}>
      <View style={styles.portrait}>
        <Icon name="person" size={24} colour={colours.lime} />
      </View>
      <Fill>
        <AppText kind="small" muted>
          {t('account.signedInAs')}
        </AppText>
        <AppText kind="strong">{user.email}</AppText>
      </Fill>
    </Row>
  );
}

function headline(t, { waiting, photos, refused }, isCurrent) {
  if (waiting.length) return t('account.sync.waiting', { count: waiting.length });
  if (photos.length) return t('account.sync.photosOnlyHere', { count: photos.length });
  return isCurrent && !refused.length ? t('account.sync.done') : t('account.sync.nothingWaiting');
}

function StatusRow({ unsent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { sync } = useWorkspace();
  const { running, failure, lastAt } = useSyncStatus();
  const trouble = online ? failure && errorText(failure, 'account') : t('common.offline');
  const last = lastAt
    ? t('account.sync.last', { time: format.dateTime(lastAt) })
    : t('account.sync.never');

  return (
    <ListRow
      testID="sync-status"
      icon={trouble ? 'cloud-offline-outline' : 'cloud-outline'}
      title={headline(t, unsent, lastAt && !trouble)}
      detail={trouble ? `${last}\n${trouble}` : last}
    >
      <View style={styles.action}>
        {running ? (
          <Spinner label={t('account.sync.running')} />
        ) : (
          <IconButton icon="sync" label={t('account.sync.now')} onPress={sync.run} />
        )}
      </View>
    </ListRow>
  );
}

export function SyncCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsent = useUnsentWork();
  return (
    <Card flush>
      <Identity />
      <StatusRow unsent={unsent} />
      {unsent.refused.length > 0 && (
        <ListRow
          danger
          icon="warning-outline"
          title={t('account.refused.count', { count: unsent.refused.length })}
          onPress={() => navigation.navigate('RefusedChanges')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { gap: space.md, padding: space.lg, borderBottomWidth: 1, borderColor: colours.line },
  portrait: { padding: space.md, borderRadius: radii.pill, backgroundColor: colours.forest },
  action: { width: TOUCH, height: TOUCH, justifyContent: 'center', marginRight: -space.md },
});
