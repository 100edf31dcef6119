import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { Card, ListRow, Page, Screen, attempt } from '../../components/index.js';
import { useServices } from '../../store/context.js';
import { useSyncRefresh } from '../../store/sync/hooks.js';
import { DeleteAccountButton, SignOutButton } from './LeaveButtons.jsx';
import { SettingsCard } from './SettingsCard.jsx';
import { SyncCard } from './SyncCard.jsx';

function WebNote() {
  const { t } = useTranslation();
  const { webUrl, openUrl } = useServices();
  const link = { role: 'link', end: 'open-outline', onPress: () => attempt(() => openUrl(webUrl)) };
  return (
    <ListRow
      icon="desktop-outline"
      title={t('account.web.title')}
      detail={t('account.web.note')}
      {...(webUrl && link)}
    />
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  return (
    <Screen title={t('common.tabs.Account')}>
      <Page refreshControl={<RefreshControl {...refresh} />}>
        <SyncCard />
        <SettingsCard />
        <Card flush>
          <ListRow
            icon="chatbubbles-outline"
            title={t('account.support')}
            onPress={() => navigation.navigate('Support')}
          />
          <WebNote />
        </Card>
        <SignOutButton />
        <DeleteAccountButton />
      </Page>
    </Screen>
  );
}
