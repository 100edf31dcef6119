import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FarmMap } from '../../../components/map/FarmMap.jsx';
import { MapButton } from '../../../components/map/MapButton.jsx';
import { geometryBounds } from '../../../domain/fields/geometry.js';
import { MapCaption } from '../MapCaption.jsx';

const SHARE_OF_SCREEN = 0.4;

const toPin = ({ id, title, status, lon, lat }) => ({
  id,
  label: title,
  kind: status === 'resolved' ? 'resolved' : 'pin',
  position: [lon, lat],
});

/** Leaves room above the field for the caption. */
const withHeadroom = ([west, south, east, north]) => [
  west,
  south,
  east,
  north + (north - south) * 0.08,
];

function Caption({ scene }) {
  const { t } = useTranslation();
  if (scene.state === 'online-only')
    return <MapCaption icon="cloud-offline-outline" text={t('ndvi.availableOnline')} />;
  if (scene.date && scene.state === 'loading' && !scene.onDevice)
    return <MapCaption busy text={t('ndvi.loading')} />;
  return <MapCaption icon="location-outline" text={t('fields.tapForNote')} />;
}

/** The field with one date's NDVI and its notes. A tap starts a note at that spot. */
export function FieldMap({ ref, field, scene, notes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const bounds = withHeadroom(geometryBounds(field.boundary));
  const pins = useMemo(() => notes.map(toPin), [notes]);

  return (
    <FarmMap
      ref={ref}
      label={t('fields.map.field')}
      bounds={bounds}
      overlays={scene.overlays}
      polygons={scene.polygons}
      markers={pins}
      onPress={(position) => navigation.navigate('NoteEditor', { fieldId: field.id, position })}
      onMarkerPress={(noteId) => navigation.navigate('NoteEditor', { noteId })}
      buttons={
        <MapButton
          icon="scan"
          label={t('fields.map.showField')}
          onPress={() => ref.current.show(bounds)}
        />
      }
      style={{ height }}
    >
      <Caption scene={scene} />
    </FarmMap>
  );
}
