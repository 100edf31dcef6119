import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, Row } from '../../components/index.js';
import { space, tones } from '../../constants/theme.js';
import { nextSprayWindow } from '../../domain/weather/index.js';
import { HourSheet } from './HourSheet.jsx';
import { HourStrip } from './HourStrip.jsx';
import { RATING_LOOKS } from './ratings.js';
import { useWeatherFormat } from './useWeatherFormat.js';

export function SprayCard({ hours, today }) {
  const { t } = useTranslation();
  const show = useWeatherFormat();
  const [openTime, open] = useState(null);
  const openHour = hours.find((hour) => hour.time === openTime);
  const good = nextSprayWindow(hours);
  const hourName = ({ date, clock }) => `${show.dayName(date, today)} ${clock}`;

  return (
    <Card>
      <View>
        <AppText kind="heading" role="heading">
          {t('weather.spray.title')}
        </AppText>
        <AppText kind="small">
          {good.length
            ? t('weather.spray.next', { start: hourName(good[0]), hours: good.length })
            : t('weather.spray.none', { hours: hours.length })}
        </AppText>
      </View>
      <HourStrip hours={hours} hourName={hourName} onPress={open} />
      <Row wrap style={styles.legend}>
        {Object.entries(RATING_LOOKS).map(([rating, { icon, tone }]) => (
          <Row key={rating} style={styles.entry}>
            <Icon name={icon} size={16} colour={tones[tone].colour} />
            <AppText kind="caption">{t(`weather.ratings.${rating}`)}</AppText>
          </Row>
        ))}
      </Row>
      <AppText kind="caption" muted>
        {t('weather.spray.hint')}
      </AppText>
      {openHour && (
        <HourSheet hour={openHour} title={hourName(openHour)} onClose={() => open(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md },
  entry: { gap: space.xs },
});
