import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, ChoiceSheet, Fill, PickerField } from '../../../components/index.js';
import { Drawing } from '../../../components/map/Drawing.jsx';
import { useSize } from '../../../components/map/useSize.js';
import { colours, radii, space } from '../../../constants/theme.js';
import { shapesInView } from '../../../domain/fields/detail.js';
import { geometryBounds, scaleBounds } from '../../../domain/fields/geometry.js';
import { cloudShare } from '../../../domain/fields/scenes.js';
import { fitViewport } from '../../../domain/fields/viewport.js';
import { yearOf } from '../../../domain/seasons/index.js';
import { useFormat } from '../../../store/format.js';
import { ndviText } from './figures.js';

function Picture({ field, scene, label }) {
  const { t } = useTranslation();
  const [size, onLayout] = useSize();
  const view = scaleBounds(geometryBounds(field.boundary), 1.08);
  const shapes = shapesInView(scene.polygons, view).map((shape) => ({
    ...shape,
    strokeWidth: 1.2,
  }));

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.picture}>
      <View style={StyleSheet.absoluteFill}>
        {size && (
          <Drawing viewport={fitViewport(view, size)} shapes={shapes} overlays={scene.overlays} />
        )}
      </View>
      {scene.state === 'loading' && <ActivityIndicator aria-hidden color={colours.white} />}
      {scene.state === 'online-only' && (
        <AppText kind="tag" centred colour={colours.white}>
          {t('ndvi.availableOnline')}
        </AppText>
      )}
    </View>
  );
}

/** One side of a comparison: its date, picked from `choices`, and its picture. */
export function ComparedDate({ label, field, scene, choices, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const cloudOf = (each) => t('ndvi.cloud', { percent: format.percent(cloudShare(each)) });
  const toOption = (each) => ({
    value: each.date,
    title: format.date(each.date),
    detail: `NDVI ${ndviText(format, each.meanNdvi)} · ${cloudOf(each)}`,
  });

  return (
    <Fill style={styles.side}>
      <PickerField
        label={`${label} · ${yearOf(scene.date)}`}
        value={format.dayMonth(scene.date)}
        onPress={() => setPicking(true)}
      />
      <Picture field={field} scene={scene} label={`NDVI · ${format.date(scene.date)}`} />
      <AppText kind="caption" muted centred>
        {cloudOf(scene)}
      </AppText>
      {picking && (
        <ChoiceSheet
          title={label}
          options={choices.map(toOption)}
          value={scene.date}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  side: { gap: space.sm },
  picture: {
    aspectRatio: 0.85,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.muted,
  },
});
