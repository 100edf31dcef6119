import { ndviColour } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fill } from '../../../components/index.js';
import { FarmMap } from '../../../components/map/FarmMap.jsx';
import { MapButton } from '../../../components/map/MapButton.jsx';
import { NAME_SIZE } from '../../../components/map/markers.jsx';
import { quietOutline, seeThrough } from '../../../components/map/shapes.js';
import { useSize } from '../../../components/map/useSize.js';
import { boundsOf, fieldAt } from '../../../domain/fields/geometry.js';
import { placeLabels } from '../../../domain/fields/labels.js';
import { useLatestScenes } from '../../../store/scenes/hooks.js';
import { MapKey } from './MapKey.jsx';

// The eye tells no more shades apart, and fields of one shade are drawn together.
const STEPS = 50;
const SHADES = Array.from({ length: STEPS + 1 }, (_, i) => seeThrough(ndviColour(i / STEPS), 0.9));

function outlineOf(field, latest) {
  if (!latest) return quietOutline(field);
  return { ...quietOutline(field), fill: SHADES[Math.round(Math.max(0, latest.meanNdvi) * STEPS)] };
}

const toNameMarker = ({ field, position }) => ({
  id: field.id,
  kind: 'name',
  label: field.name,
  position,
});

/** The farm, coloured by each field's latest usable scene. A tap opens a field. */
export function FieldsMap({ fields, expanded, onExpand }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestOf = useLatestScenes();
  const map = useRef(null);
  const [size, onLayout] = useSize();
  const [view, setView] = useState(null);

  const bounds = useMemo(() => boundsOf(fields), [fields]);
  const polygons = useMemo(
    () => fields.map((field) => outlineOf(field, latestOf(field))),
    [fields, latestOf],
  );
  const names = useMemo(
    () => (view && size ? placeLabels(fields, view, size, NAME_SIZE).map(toNameMarker) : []),
    [fields, view, size],
  );

  function open(position) {
    const field = fieldAt(fields, position);
    if (field) navigation.navigate('FieldDetail', { fieldId: field.id });
  }

  return (
    <Fill onLayout={onLayout}>
      <FarmMap
        ref={map}
        label={t('fields.map.farm')}
        bounds={bounds}
        polygons={polygons}
        markers={names}
        onPress={open}
        onViewChange={setView}
        style={StyleSheet.absoluteFill}
        buttons={
          <>
            <MapButton
              icon={expanded ? 'list' : 'expand'}
              label={expanded ? t('fields.map.showList') : t('fields.map.enlarge')}
              onPress={() => onExpand(!expanded)}
            />
            <MapButton
              icon="home-outline"
              label={t('fields.map.showAll')}
              onPress={() => map.current.show(bounds)}
            />
          </>
        }
      >
        {fields.some(latestOf) && <MapKey />}
      </FarmMap>
    </Fill>
  );
}
