import { View } from 'react-native';
import { colours } from '../../constants/theme.js';
import { cropColour } from '../../domain/crops/index.js';

export function CropSwatch({ crop, size = 20 }) {
  const backgroundColor = crop ? cropColour(crop) : colours.greyWash;
  return <View style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }} />;
}
