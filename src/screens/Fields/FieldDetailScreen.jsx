import { isUsableScene } from '@fieldturn/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldRotation } from '../../components/crops/index.js';
import { Button, HeaderButton, Screen } from '../../components/index.js';
import { centredColumn, space } from '../../constants/theme.js';
import { geometryBounds, scaleBounds } from '../../domain/fields/geometry.js';
import { useImagery } from '../../store/scenes/hooks.js';
import { FieldFacts } from './detail/FieldFacts.jsx';
import { FieldMap } from './detail/FieldMap.jsx';
import { FieldNotes } from './detail/FieldNotes.jsx';
import { useFieldNotes } from './detail/useFieldNotes.js';
import { Credit } from './ndvi/Credit.jsx';
import { DateStrip } from './ndvi/DateStrip.jsx';
import { ImageryStatus } from './ndvi/ImageryStatus.jsx';
import { SceneCard } from './ndvi/SceneCard.jsx';
import { SeasonCurve } from './ndvi/SeasonCurve.jsx';
import { useScene } from './ndvi/useScene.js';
import { OfflineBanner } from './OfflineBanner.jsx';
import { withField } from './withField.jsx';

export const FieldDetailScreen = withField(function FieldDetail({ field, navigation }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const map = useRef(null);
  const notes = useFieldNotes(field.id);
  const imagery = useImagery(field.id);
  const usable = imagery.scenes.filter(isUsableScene);
  const [picked, setPicked] = useState(null);
  const date = (imagery.scenes.find((each) => each.date === picked) ?? usable[0])?.date;
  const scene = useScene(field, date);
  const open = (route, params) => navigation.navigate(route, { fieldId: field.id, ...params });

  function showZone({ geometry }) {
    map.current.show(scaleBounds(geometryBounds(geometry), 2));
    page.current.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={field.name}
      actions={
        <HeaderButton
          icon="create-outline"
          label={t('fields.edit')}
          onPress={() => open('EditField')}
        />
      }
    >
      <OfflineBanner />
      <ScrollView ref={page}>
        <FieldFacts field={field} />
        <FieldMap ref={map} field={field} scene={scene} notes={notes} />
        {imagery.scenes.length > 0 && (
          <DateStrip scenes={imagery.scenes} date={date} onPick={setPicked} />
        )}
        <View style={styles.cards}>
          <ImageryStatus imagery={imagery} />
          {!!date && (
            <SceneCard field={field} scene={scene} sample={imagery.sample} onZonePress={showZone}>
              {usable.length > 1 && (
                <Button
                  kind="second"
                  icon="git-compare-outline"
                  label={t('ndvi.compare')}
                  onPress={() => open('CompareDates', { date })}
                />
              )}
            </SceneCard>
          )}
          <SeasonCurve fieldId={field.id} scenes={usable} date={date} onPick={setPicked} />
          <FieldRotation fieldId={field.id} />
          <FieldNotes field={field} notes={notes} />
          {imagery.scenes.length > 0 && <Credit imagery={imagery} />}
        </View>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  cards: {
    ...centredColumn,
    gap: space.md,
    padding: space.md,
  },
});
