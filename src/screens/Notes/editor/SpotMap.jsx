import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FarmMap } from '../../../components/map/FarmMap.jsx';
import { colours, radii } from '../../../constants/theme.js';
import { boundsAround, boundsOf } from '../../../domain/fields/geometry.js';

const CLOSE_UP_METRES = 200;

export const closeUpOf = (position) => boundsAround(position, CLOSE_UP_METRES);

/** The note's pin among the fields. It opens on the pin, else on the linked field, else the farm. */
export function SpotMap({ fields, linked, position, ...map }) {
  const { t } = useTranslation();
  const [bounds] = useState(() =>
    position ? closeUpOf(position) : boundsOf(linked ? [linked] : fields),
  );
  const outlines = useMemo(
    () =>
      fields.map((field) => ({
        id: field.id,
        geometry: field.boundary,
        ...(field === linked && { stroke: colours.lime, strokeWidth: 3, raised: true }),
      })),
    [fields, linked],
  );

  return (
    <FarmMap
      label={t('notes.map')}
      bounds={bounds}
      polygons={outlines}
      markers={position ? [{ id: 'spot', position, label: t('notes.location') }] : []}
      zoomButtons
      style={styles.map}
      {...map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: radii.card } });
