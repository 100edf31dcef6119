import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/index.js';
import { useRecords } from '../../store/context.js';

/** Hands a screen the `field` that its route names. Another device may delete it at any time. */
export const withField = (Content) =>
  function FieldRoute(props) {
    const { t } = useTranslation();
    const field = useRecords((state) => state.fields.get(props.route.params.fieldId));
    if (field) return <Content key={field.id} field={field} {...props} />;
    return (
      <Screen title={t('common.tabs.Fields')}>
        <EmptyState icon="trash-outline" title={t('common.errors.field-gone')}>
          <Button label={t('common.close')} onPress={() => props.navigation.popToTop()} />
        </EmptyState>
      </Screen>
    );
  };
