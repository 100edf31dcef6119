import { HIDDEN_PIXEL_COLOUR, NDVI_BANDS, ndviColour } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { colours, space } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { Ramp } from './Ramp.jsx';

// The ramp starts at 0: anything lower has that same red.
const BANDS = NDVI_BANDS.map((band) => ({ ...band, from: Math.max(0, band.from) }));

const Key = ({ swatch, text }) => (
  <Row style={styles.key}>
    <View style={[styles.swatch, swatch]} />
    <AppText kind="caption" style={styles.text}>
      {text}
    </AppText>
  </Row>
);

export function Legend() {
  const { t } = useTranslation();
  const format = useFormat();
  const limit = (value) => format.number(value, Number.isInteger(value) ? 0 : 1);

  function range(from, to) {
    if (from === 0) return `<${limit(to)}`;
    return to === 1 ? `>${limit(from)}` : `${limit(from)}–${limit(to)}`;
  }

  return (
    <View testID="ndvi-legend">
      <Ramp />
      <Row aria-hidden style={styles.scale}>
        {BANDS.map(({ id, from, to }) => (
          <Row
            key={id}
            style={[styles.stretch, { width: `${(to - from) * 100}%` }, from > 0 && styles.tick]}
          >
            <AppText kind="caption" muted>
              {limit(from)}
            </AppText>
            {to === 1 && (
              <AppText kind="caption" muted>
                {limit(to)}
              </AppText>
            )}
          </Row>
        ))}
      </Row>
      <Row wrap style={styles.keys}>
        {BANDS.map(({ id, from, to }) => (
          <Key
            key={id}
            swatch={{ backgroundColor: ndviColour((from + to) / 2) }}
            text={`${range(from, to)} ${t(`ndvi.bands.${id}`)}`}
          />
        ))}
        <Key swatch={styles.zone} text={t('ndvi.zoneKey')} />
        <Key swatch={styles.hidden} text={t('ndvi.hiddenKey')} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 0 },
  stretch: { justifyContent: 'space-between', paddingHorizontal: 3, paddingTop: 2 },
  tick: { borderLeftWidth: 1, borderColor: colours.grey },
  keys: { columnGap: space.md, rowGap: space.xs, marginTop: space.sm },
  key: { maxWidth: '100%', gap: space.xs },
  text: { flexShrink: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  zone: { borderWidth: 2, borderColor: colours.forest },
  hidden: { backgroundColor: HIDDEN_PIXEL_COLOUR },
});
