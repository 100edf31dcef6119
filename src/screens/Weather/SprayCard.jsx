import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Card, Row } from '../../components/index.js';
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
  const dayName = (date) => show.dayName(date, today);
  const hourName = ({ date, clock }) => `${dayName(date)} ${clock}`;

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
      <HourStrip hours={hours} dayName={dayName} hourName={hourName} onPress={open} />
      <Row wrap>
        {Object.entries(RATING_LOOKS).map(([rating, look]) => (
          <Badge key={rating} label={t(`weather.ratings.${rating}`)} {...look} />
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
