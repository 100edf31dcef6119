import { StyleSheet, View } from 'react-native';
import { colours, radii } from '../../constants/theme.js';
import { cropColour } from '../../domain/crops/index.js';

/** How a season divides the farm: `areas` is `[crop, hectares]`, and the rest is unplanned. */
export function ShareBar({ areas, totalHa, height }) {
  return (
    <View style={[styles.bar, { height }]}>
      {areas.map(([crop, areaHa]) => (
        <View
          key={crop}
          style={{ width: `${(100 * areaHa) / totalHa}%`, backgroundColor: cropColour(crop) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colours.greyWash,
  },
});
