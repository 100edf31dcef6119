import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { useRecords } from '../../store/context.js';
import { GridScreen } from './GridScreen.jsx';

export function RotationScreen({ navigation }) {
  const { t } = useTranslation();
  const hasFields = useRecords((state) => state.fields.all().length > 0);
  if (hasFields) return <GridScreen navigation={navigation} />;

  return (
    <Screen title={t('crops.rotation')}>
      <EmptyState
        icon="grid-outline"
        title={t('rotation.emptyTitle')}
        text={t('rotation.emptyText')}
      >
        <Button
          icon="add"
          label={t('rotation.drawField')}
          onPress={() => navigation.navigate('DrawField')}
        />
        <Button
          kind="quiet"
          label={t('rotation.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </Screen>
  );
}
