import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Fill, IconButton, Row } from '../../components/index.js';
import { colours, radii, space } from '../../constants/theme.js';
import { useFormat } from '../../store/format.js';

export function RadarControls({ frames, playback: { frame, index, playing, toggle, step } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row style={styles.controls}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? t('weather.map.pause') : t('weather.map.play')}
        disabled={!frame}
        onPress={toggle}
        style={styles.play}
      />
      <Fill style={styles.timeline}>
        <AppText kind="strong" testID="radar-time">
          {frame ? format.dateTime(frame.time) : t('weather.map.lastHour')}
        </AppText>
        <Row aria-hidden style={styles.steps}>
          {frames.map(({ time }, i) => (
            <View key={time} style={[styles.step, i <= index && styles.passed]} />
          ))}
        </Row>
      </Fill>
      <IconButton
        icon="chevron-back"
        label={t('weather.map.earlier')}
        disabled={!frame}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('weather.map.later')}
        disabled={!frame}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 0 },
  play: { borderRadius: radii.pill, backgroundColor: colours.lime },
  timeline: { gap: 6, paddingHorizontal: space.md },
  steps: { height: 6, gap: 2 },
  step: { flex: 1, height: '100%', borderRadius: radii.pill, backgroundColor: colours.outline },
  passed: { backgroundColor: colours.green },
});
