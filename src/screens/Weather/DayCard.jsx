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

export function DayCard({ day, today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const show = useWeatherFormat();
  const sky = skyOf(day.weatherCode);
  const [highest, lowest] = [show.temperature(day.maxC), show.temperature(day.minC)];
  const details = [
    [t('weather.rainChance'), show.percent(day.rainPct)],
    [t('weather.rainAmount'), show.rain(day.rainMm, 1)],
    [t('weather.topWind'), show.wind(day.windKmh)],
  ];

  return (
    <Card testID="day-card">
      <Row style={styles.summary}>
        {sky && <Icon size={36} {...SKY_ICONS[sky]} />}
        <Fill>
          <Row wrap style={styles.spread}>
            <AppText kind="strong">{show.dayName(day.date, today)}</AppText>
            <View {...spoken(t('weather.highest'), highest)}>
              <AppText kind="title">{highest}</AppText>
            </View>
          </Row>
          <Row wrap style={styles.spread}>
            <AppText kind="small" muted>
              {format.dayMonth(day.date)}
              {sky && ` · ${t(`weather.sky.${sky}`)}`}
            </AppText>
            <View {...spoken(t('weather.lowest'), lowest)}>
              <AppText kind="small" muted>
                {t('weather.min', { value: lowest })}
              </AppText>
            </View>
          </Row>
        </Fill>
      </Row>
      <Row wrap style={[styles.spread, styles.details]}>
        {details.map(([label, value]) => (
          <View key={label} {...spoken(label, value)}>
            <AppText kind="strong">{value}</AppText>
            <AppText kind="caption" muted>
              {label}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  spread: { justifyContent: 'space-between', rowGap: 0 },
  details: { rowGap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: colours.line },
});
