import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../components/index.js';
import { TOUCH, radii, space, tones } from '../../constants/theme.js';
import { groupBy } from '../../domain/collect.js';
import { RATING_LOOKS } from './ratings.js';

function HourCell({ hour, name, onPress }) {
  const { t } = useTranslation();
  const { tone, icon } = RATING_LOOKS[hour.rating];
  const { colour, wash } = tones[tone];
  return (
    <Touchable
      testID="spray-hour"
      aria-label={`${name}: ${t(`weather.ratings.${hour.rating}`)}`}
      onPress={() => onPress(hour.time)}
      style={[styles.cell, { backgroundColor: wash }]}
    >
      <AppText kind="tag" colour={colour}>
        {hour.clock}
      </AppText>
      <Icon name={icon} size={24} colour={colour} />
    </Touchable>
  );
}

export function HourStrip({ hours, dayName, hourName, onPress }) {
  return (
    <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.days}>
      {[...groupBy(hours, (hour) => hour.date)].map(([date, itsHours]) => (
        <View key={date} style={styles.tight}>
          <AppText kind="tag" muted>
            {dayName(date)}
          </AppText>
          <Row style={styles.tight}>
            {itsHours.map((hour) => (
              <HourCell key={hour.time} hour={hour} name={hourName(hour)} onPress={onPress} />
            ))}
          </Row>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  days: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  tight: { gap: space.xs },
  cell: {
    minWidth: TOUCH + space.xs,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.cell,
  },
});
