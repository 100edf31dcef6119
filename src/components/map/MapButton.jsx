import { StyleSheet } from 'react-native';
import { colours, radii, shadows } from '../../constants/theme.js';
import { IconButton } from '../IconButton.jsx';

export const MapButton = (props) => <IconButton size={22} style={styles.button} {...props} />;

const styles = StyleSheet.create({
  button: { borderRadius: radii.pill, backgroundColor: colours.white, boxShadow: shadows.raised },
});
