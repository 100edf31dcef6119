import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import { AppText, Button, EmptyState, Notice, Page, useAction } from '../../components/index.js';
import { colours, space } from '../../constants/theme.js';
import { useOnline } from '../../store/context.js';
import { useFormat } from '../../store/format.js';
import { useForecast } from '../../store/weather/useForecast.js';
import { errorText } from '../../utils/errorText.js';
import { DayCard } from './DayCard.jsx';
import { SourceCredit } from './SourceCredit.jsx';
import { SprayCard } from './SprayCard.jsx';

function absenceOf({ online, error }, t) {
  if (!online) return { title: t('weather.offlineTitle'), text: t('weather.offlineText') };
  if (error?.code === 'no-forecast') return { title: errorText(error, 'weather') };
  return error && { title: t('weather.failedTitle'), text: errorText(error, 'weather') };
}

export function FieldForecast({ field, onRainMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { outlook, fetchedAt, loading, error, refresh } = useForecast(field);
  const [retry, retrying] = useAction(refresh);

  const retryProps = { label: t('common.retry'), busy: retrying, onPress: retry };
  const rainMap = (
    <Button kind="second" icon="rainy-outline" label={t('weather.map.title')} onPress={onRainMap} />
  );

  if (!outlook) {
    const absence = !loading && absenceOf({ online, error }, t);
    if (!absence) return <EmptyState busy title={t('weather.loading')} />;
    return (
      <EmptyState icon="cloud-offline-outline" {...absence}>
        {online && <Button {...retryProps} />}
        {rainMap}
      </EmptyState>
    );
  }

  const { days, hours } = outlook;
  const today = (hours[0] ?? days[0]).date;

  return (
    <Page
      contentContainerStyle={styles.page}
      refreshControl={
        <RefreshControl refreshing={retrying} onRefresh={retry} colors={[colours.green]} />
      }
    >
      {!online && <Notice tone="caution" icon="cloud-offline-outline" text={t('common.offline')} />}
      {online && error && (
        <Notice tone="fault" text={`${errorText(error, 'weather')}\n${t('weather.showingSaved')}`}>
          <Button kind="second" {...retryProps} />
        </Notice>
      )}
      <AppText kind="small" muted>
        {t('weather.lastUpdated', { time: format.dateTime(fetchedAt) })}
      </AppText>
      {hours.length ? (
        <SprayCard hours={hours} today={today} />
      ) : (
        <Notice text={t('weather.spray.noHours')} />
      )}
      {rainMap}
      <AppText kind="heading" role="heading" style={styles.heading}>
        {t('weather.daysTitle')}
      </AppText>
      {days.map((day) => (
        <DayCard key={day.date} day={day} today={today} />
      ))}
      <SourceCredit label={t('weather.credit')} url="https://open-meteo.com/" />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xs, gap: space.md },
  heading: { marginTop: space.sm },
});
