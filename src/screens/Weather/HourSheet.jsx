import { useTranslation } from 'react-i18next';
import { AppText, Card, Icon, ListRow, Notice, Page, Sheet } from '../../components/index.js';
import { tones } from '../../constants/theme.js';
import { SPRAY_LIMITS, peakRainPct } from '../../domain/weather/index.js';
import { RATING_LOOKS } from './ratings.js';
import { useWeatherFormat } from './useWeatherFormat.js';

/** What the hour has and what spraying needs, by condition. Decimals show why 15.2 misses 15. */
const readingsOf = (hour, show, t) => ({
  daylight: {
    value: hour.daylight,
    text: (light) => t(light ? 'weather.spray.day' : 'weather.spray.night'),
  },
  wind: {
    value: hour.windKmh,
    text: (kmh) => show.wind(kmh, 1),
    limits: { min: SPRAY_LIMITS.minWindKmh, max: show.wind(SPRAY_LIMITS.maxWindKmh) },
  },
  temperature: {
    value: hour.tempC,
    text: (c) => show.temperature(c, 1),
    limits: {
      min: show.temperature(SPRAY_LIMITS.minTempC),
      max: show.temperature(SPRAY_LIMITS.maxTempC),
    },
  },
  humidity: {
    value: hour.humidityPct,
    text: show.percent,
    limits: { min: show.percent(SPRAY_LIMITS.minHumidityPct) },
  },
  rain: {
    value: peakRainPct(hour.rainPct),
    text: show.percent,
    limits: { max: show.percent(SPRAY_LIMITS.rainBelowPct) },
  },
});

function Condition({ condition, reading: { value, text, limits }, missed }) {
  const { t } = useTranslation();
  const { tone, icon } = RATING_LOOKS[missed ? 'avoid' : 'good'];
  const { colour } = tones[tone];
  return (
    <ListRow
      leading={<Icon name={icon} size={22} colour={colour} />}
      title={t(`weather.conditions.${condition}`)}
      detail={t(`weather.needs.${condition}`, limits)}
    >
      <AppText kind="label" colour={missed && colour}>
        {value === null ? t('weather.spray.noValue') : text(value)}
      </AppText>
    </ListRow>
  );
}

export function HourSheet({ hour, title, onClose }) {
  const { t } = useTranslation();
  const show = useWeatherFormat();
  const missed = hour.missed.map((each) => t(`weather.conditions.${each}`).toLowerCase());

  return (
    <Sheet title={title} onClose={onClose}>
      <Page tabIndex={0}>
        <Notice
          {...RATING_LOOKS[hour.rating]}
          text={t(`weather.verdicts.${hour.rating}`, { missed: missed.join(', ') })}
        />
        <Card flush>
          {Object.entries(readingsOf(hour, show, t)).map(([condition, reading]) => (
            <Condition
              key={condition}
              condition={condition}
              reading={reading}
              missed={hour.missed.includes(condition)}
            />
          ))}
        </Card>
        <AppText kind="caption" muted>
          {t('weather.spray.advice')}
        </AppText>
      </Page>
    </Sheet>
  );
}
