import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Button, Page, Screen } from '../../components/index.js';
import { space } from '../../constants/theme.js';
import { useServices } from '../../store/context.js';
import { addFields } from '../../store/fields.js';
import { SketchMap } from './draw/SketchMap.jsx';
import { SketchStatus } from './draw/SketchStatus.jsx';
import { useSketch } from './draw/useSketch.js';
import { CropInput, NameInput, SowingInput } from './form/inputs.jsx';
import { useFieldForm } from './form/useFieldForm.js';

export function DrawFieldScreen({ navigation }) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const [id] = useState(() => newId());
  const inputs = useRef(null);
  const drawing = useSketch();
  const form = useFieldForm(
    { id },
    {
      saveField: (tx, field) => addFields(tx, [{ ...field, boundary: drawing.boundary }]),
      onSaved: () => navigation.replace('FieldDetail', { fieldId: id }),
      hasDrawing: drawing.changed,
    },
  );
  // Until they hold something, the inputs leave their room to the map.
  const compact = useWindowDimensions().fontScale <= 1 && !form.dirty;

  function showSowingRemarks() {
    if (form.values.sowingDate && !form.errors.name) inputs.current.scrollToEnd();
  }

  function save() {
    if (form.errors.name) inputs.current.scrollTo({ y: 0 });
    else if (form.errors.sowingDate) inputs.current.scrollToEnd();
    form.save();
  }

  return (
    <Screen
      title={t('fields.draw.title')}
      footer={
        <Button
          label={t('common.save')}
          disabled={!!drawing.problem}
          busy={form.saving}
          onPress={save}
        />
      }
    >
      <SketchMap drawing={drawing} />
      <SketchStatus drawing={drawing} />
      <Page ref={inputs} style={styles.form} contentContainerStyle={styles.inputs}>
        <View style={compact ? styles.sideBySide : styles.stacked}>
          <View style={compact && styles.name}>
            <NameInput form={form} />
          </View>
          <View style={compact && styles.crop}>
            <CropInput form={form} />
          </View>
        </View>
        {!!form.values.crop && (
          <View style={styles.stacked} onLayout={showSowingRemarks}>
            <SowingInput form={form} />
          </View>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open on a short phone, the map gives way and one input stays in view.
  form: { flexGrow: 0, minHeight: 100, maxHeight: '48%' },
  inputs: { gap: space.md, paddingVertical: space.md },
  stacked: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  crop: { flex: 1.6 },
});
