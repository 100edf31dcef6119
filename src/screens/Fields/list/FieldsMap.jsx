import { ndviColour } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelledMap } from '../../../components/map/LabelledMap.jsx';
import { MapButton } from '../../../components/map/MapButton.jsx';
import { quietOutline, seeThrough } from '../../../components/map/shapes.js';
import { boundsOf } from '../../../domain/fields/geometry.js';
import { useLatestScenes } from '../../../store/scenes/hooks.js';
import { MapKey } from './MapKey.jsx';

// The eye tells no more shades apart, and fields of one shade are drawn together.
const STEPS = 50;
const SHADES = Array.from({ length: STEPS + 1 }, (_, i) => seeThrough(ndviColour(i / STEPS), 0.9));

function outlineOf(field, latest) {
  if (!latest) return quietOutline(field);
  return { ...quietOutline(field), fill: SHADES[Math.round(Math.max(0, latest.meanNdvi) * STEPS)] };
}

/** The farm, coloured by each field's latest usable scene. A tap opens a field. */
export function FieldsMap({ fields, expanded, onExpand }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latestOf = useLatestScenes();
  const map = useRef(null);

  const bounds = useMemo(() => boundsOf(fields), [fields]);
  const polygons = useMemo(
    () => fields.map((field) => outlineOf(field, latestOf(field))),
    [fields, latestOf],
  );

  return (
    <LabelledMap
      ref={map}
      label={t('fields.map.farm')}
      bounds={bounds}
      polygons={polygons}
      fields={fields}
      onField={({ id }) => navigation.navigate('FieldDetail', { fieldId: id })}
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
    </LabelledMap>
  );
}
