import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colour, wash } = tones[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: wash }]}>
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <AppText kind="tag" colour={colour}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
});
