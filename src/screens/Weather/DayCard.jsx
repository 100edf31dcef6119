import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Fill, Icon, Row } from '../../components/index.js';
import { colours, space } from '../../constants/theme.js';
import { skyOf } from '../../domain/weather/index.js';
import { useFormat } from '../../store/format.js';
import { useWeatherFormat } from './useWeatherFormat.js';

const SKY_ICONS = {
  clear: { name: 'sunny-outline', colour: colours.amber },
  partlyCloudy: { name: 'partly-sunny-outline', colour: colours.amber },
  overcast: { name: 'cloudy-outline', colour: colours.muted },
  fog: { name: 'reorder-four-outline', colour: colours.muted },
  drizzle: { name: 'rainy-outline', colour: colours.rain },
  rain: { name: 'rainy', colour: colours.rain },
  showers: { name: 'rainy-outline', colour: colours.rain },
  snow: { name: 'snow-outline', colour: colours.rain },
  thunder: { name: 'thunderstorm', colour: colours.rain },
};

const spoken = (label, value) => ({
  accessible: true,
  role: 'group',
  'aria-label': `${label}: ${value}`,
});

const Detail = ({ label, value }) => (
  <Fill {...spoken(label, value)}>
    <AppText kind="strong" centred>
      {value}
    </AppText>
    <AppText kind="caption" muted centred>
      {label}
    </AppText>
  </Fill>
);

export function DayCard({ day, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const show = useWeatherFormat();
  const sky = skyOf(day.weatherCode);
  const [highest, lowest] = [show.temperature(day.maxC), show.temperature(day.minC)];

  return (
    <Card testID="day-card">
      <Row style={styles.summary}>
        {sky && <Icon size={36} {...SKY_ICONS[sky]} />}
        <Fill>
          <AppText kind="strong">{show.dayName(day.date, today)}</AppText>
          <AppText kind="small" muted>
            {format.dayMonth(day.date)}
            {sky && ` · ${t(`weather.sky.${sky}`)}`}
          </AppText>
        </Fill>
        <View style={styles.temperatures}>
          <View {...spoken(t('weather.highest'), highest)}>
            <AppText kind="title">{highest}</AppText>
          </View>
          <View {...spoken(t('weather.lowest'), lowest)}>
            <AppText kind="small" muted>
              {t('weather.min', { value: lowest })}
            </AppText>
          </View>
        </View>
      </Row>
      <Row style={styles.details}>
        <Detail label={t('weather.rainChance')} value={show.percent(day.rainPct)} />
        <Detail label={t('weather.rainAmount')} value={show.rain(day.rainMm, 1)} />
        <Detail label={t('weather.topWind')} value={show.wind(day.windKmh)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  temperatures: { alignItems: 'flex-end' },
  details: {
    alignItems: 'flex-start',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
});
