import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Page,
  Screen,
  confirm,
  showToast,
  useAction,
} from '../../components/index.js';
import { useWorkspace } from '../../store/context.js';
import { deleteField, updateField } from '../../store/fields.js';
import { useFormat } from '../../store/format.js';
import { FieldOutline } from './FieldOutline.jsx';
import { CropInput, NameInput, SowingInput } from './form/inputs.jsx';
import { useFieldForm } from './form/useFieldForm.js';
import { withField } from './withField.jsx';

export const EditFieldScreen = withField(function EditField({ field, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { records } = useWorkspace();
  const form = useFieldForm(field, { saveField: updateField, onSaved: navigation.goBack });

  const [remove] = useAction(async () => {
    const agreed = await confirm({
      title: t('fields.deleteTitle', { name: field.name }),
      text: t('fields.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await records.transact((tx) => deleteField(tx, field.id));
    form.allowLeaving();
    navigation.popToTop();
    showToast(t('fields.deleted'));
  });

  return (
    <Screen
      title={t('fields.edit')}
      footer={<Button label={t('common.save')} busy={form.saving} onPress={form.save} />}
    >
      <Page>
        <NameInput form={form} />
        <CropInput form={form} />
        <SowingInput form={form} />
        <Card flush>
          <ListRow
            leading={<FieldOutline boundary={field.boundary} />}
            title={t('fields.editBoundary')}
            detail={format.area(field.areaHa, 2)}
            onPress={() => navigation.navigate('EditBoundary', { fieldId: field.id })}
          />
        </Card>
        <Button kind="danger" icon="trash-outline" label={t('fields.delete')} onPress={remove} />
      </Page>
    </Screen>
  );
});
