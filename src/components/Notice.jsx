import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';
import { useAnnouncement } from './useAnnouncement.js';

const ICONS = {
  good: 'checkmark-circle',
  caution: 'information-circle',
  fault: 'warning',
  neutral: 'information-circle-outline',
};

/** A sentence on a tinted ground, with any buttons as children. `strip` spans the screen. */
export function Notice({ text, tone = 'neutral', icon = ICONS[tone], strip, children }) {
  const { colour, wash } = tones[tone];
  useAnnouncement(tone === 'fault' && text);
  return (
    <View
      role={tone === 'fault' ? 'alert' : undefined}
      style={[styles.notice, strip && styles.strip, { backgroundColor: wash }]}
    >
      <Row style={styles.line}>
        <Icon name={icon} size={18} colour={colour} />
        <AppText kind="small" colour={colour} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, gap: space.sm, borderRadius: radii.card },
  strip: { paddingVertical: space.sm, paddingHorizontal: space.lg, borderRadius: 0 },
  line: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
