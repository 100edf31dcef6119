import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/index.js';
import { radii, space, tones } from '../../constants/theme.js';
import { RATING_LOOKS } from './ratings.js';
import { useWeatherFormat } from './useWeatherFormat.js';

/** Each hour names its day, since a heading would scroll out of sight. */
export function HourStrip({ hours, hourName, onPress }) {
  const { t } = useTranslation();
  const show = useWeatherFormat();
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.hours}>
      {hours.map((hour, i) => {
        const { tone, icon } = RATING_LOOKS[hour.rating];
        const { colour, wash } = tones[tone];
        const startsDay = i > 0 && hour.date !== hours[i - 1].date;
        return (
          <Touchable
            key={hour.time}
            testID="spray-hour"
            aria-label={`${hourName(hour)}: ${t(`weather.ratings.${hour.rating}`)}`}
            onPress={() => onPress(hour.time)}
            style={[styles.cell, startsDay && styles.newDay, { backgroundColor: wash }]}
          >
            <AppText kind="caption" colour={colour}>
              {show.shortDay(hour.date)}
            </AppText>
            <AppText kind="label" colour={colour}>
              {hour.clock}
            </AppText>
            <Icon name={icon} size={24} colour={colour} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  hours: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  cell: {
    minWidth: 53,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.cell,
  },
  newDay: { marginLeft: space.md },
});
