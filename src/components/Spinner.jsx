import { ActivityIndicator, View } from 'react-native';
import { colours } from '../constants/theme.js';

export const Spinner = ({ label, size }) => (
  <View accessible role="progressbar" aria-label={label}>
    <ActivityIndicator aria-hidden size={size} color={colours.green} />
  </View>
);
