import { useTranslation } from 'react-i18next';
import { Button, Screen, showToast, useAction, useLeaveGuard } from '../../components/index.js';
import { useWorkspace } from '../../store/context.js';
import { updateField } from '../../store/fields.js';
import { SketchMap } from './draw/SketchMap.jsx';
import { SketchStatus } from './draw/SketchStatus.jsx';
import { useSketch } from './draw/useSketch.js';
import { withField } from './withField.jsx';

export const EditBoundaryScreen = withField(function EditBoundary({ field, navigation }) {
  const { t } = useTranslation();
  const { records } = useWorkspace();
  const drawing = useSketch(field.boundary);
  const allowLeaving = useLeaveGuard(drawing.changed);

  const [save, saving] = useAction(async () => {
    await records.transact((tx) => updateField(tx, { id: field.id, boundary: drawing.boundary }));
    allowLeaving();
    navigation.goBack();
    showToast(t('fields.boundarySaved'));
  });

  return (
    <Screen
      title={t('fields.editBoundary')}
      footer={
        <Button
          label={t('fields.saveBoundary')}
          disabled={!drawing.changed || !!drawing.problem}
          busy={saving}
          onPress={save}
        />
      }
    >
      <SketchMap drawing={drawing} field={field} />
      <SketchStatus drawing={drawing} />
    </Screen>
  );
});
