import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Chip, FormField, PickerField } from '../../../components/index.js';
import { fieldAt } from '../../../domain/fields/geometry.js';
import { coordinatesText } from '../../../domain/notes/share.js';
import { useRecords } from '../../../store/context.js';
import { FieldChoice } from '../FieldChoice.jsx';
import { GpsControl } from './GpsControl.jsx';
import { SpotMap, closeUpOf } from './SpotMap.jsx';
import { useGpsFix } from '../../../components/map/useGpsFix.js';

// A rougher fix could put the note in the wrong field.
const FIX_METRES = 100;

/** Where a note is: its spot, by GPS or a tap on the map, and its field. */
export const NotePlace = memo(function NotePlace({ lat, lon, fieldId, isNew, error, onChange }) {
  const { t } = useTranslation();
  const position = lat === null ? null : [lon, lat];
  const fields = useRecords((state) => state.fields.all());
  const linked = useRecords((state) => state.fields.get(fieldId));
  const underSpot = position && fieldAt(fields, position);
  const map = useRef(null);
  const [choosing, setChoosing] = useState(false);
  // A new note's field follows its spot until the user picks one. After that it is only offered.
  const followsSpot = useRef(isNew);
  const [firstFieldId] = useState(fieldId);

  function placeAt(spot) {
    const changes = { lon: spot[0], lat: spot[1] };
    if (followsSpot.current) changes.fieldId = fieldAt(fields, spot)?.id ?? firstFieldId;
    onChange(changes);
  }

  function link(id) {
    followsSpot.current = false;
    onChange({ fieldId: id });
  }

  const gps = useGpsFix({
    atOnce: !position,
    withinMetres: FIX_METRES,
    onFix(spot) {
      placeAt(spot);
      map.current?.show(closeUpOf(spot));
    },
  });

  function tap(spot) {
    gps.cancel();
    placeAt(spot);
  }

  return (
    <>
      <FormField
        label={t('notes.location')}
        hint={position ? t('notes.tapToMove') : t('notes.tapMap')}
        error={error}
      >
        <GpsControl gps={gps} />
        <SpotMap ref={map} fields={fields} linked={linked} position={position} onPress={tap} />
        {position && (
          <AppText kind="strong" selectable testID="note-coordinates">
            {coordinatesText({ lat, lon })}
          </AppText>
        )}
      </FormField>
      <PickerField
        label={t('notes.field')}
        value={linked?.name}
        placeholder={t('notes.noField')}
        onPress={() => setChoosing(true)}
      >
        {underSpot && underSpot !== linked && (
          <Chip
            icon="link"
            tone="good"
            label={t('notes.linkTo', { name: underSpot.name })}
            onPress={() => link(underSpot.id)}
            style={styles.offer}
          />
        )}
      </PickerField>
      {choosing && (
        <FieldChoice
          title={t('notes.field')}
          value={linked?.id ?? null}
          onPick={link}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ offer: { alignSelf: 'flex-start' } });
