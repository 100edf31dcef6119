import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../../components/index.js';
import { space } from '../../../constants/theme.js';
import { deletePoint } from '../../../domain/fields/sketch.js';

// Google's logo, in the map's lower corner, must stay in view.
const ABOVE_LOGO = 36;

export function PointActions({ drawing: { chosen, choose, change } }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.actions}>
      <Chip
        icon="move"
        label={t('fields.draw.movePoint')}
        onPress={() => choose({ ...chosen, moving: true })}
      />
      <Chip
        icon="trash-outline"
        tone="fault"
        label={t('fields.draw.deletePoint')}
        onPress={() => change((sketch) => deletePoint(sketch, chosen))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: ABOVE_LOGO,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
