import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { colours, radii, space } from '../../../constants/theme.js';
import { Ramp } from '../ndvi/Ramp.jsx';

const Word = (props) => <AppText kind="tag" maxFontSizeMultiplier={1.3} {...props} />;

export const MapKey = () => (
  <Row aria-hidden style={styles.key}>
    <Word>NDVI</Word>
    <Word muted>0</Word>
    <View style={styles.ramp}>
      <Ramp />
    </View>
    <Word muted>1</Word>
  </Row>
);

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colours.white,
    pointerEvents: 'none',
  },
  ramp: { width: 44 },
});
