import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceSheet, EmptyState, PickerField, Screen } from '../../components/index.js';
import { centredColumn, space } from '../../constants/theme.js';
import { useRecords } from '../../store/context.js';
import { useFormat, useSortedFields } from '../../store/format.js';
import { lastVisitedFieldId } from '../../store/weather/forecasts.js';
import { FieldForecast } from './FieldForecast.jsx';

function FieldPicker({ fields, field, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const optionOf = ({ id, name, areaHa }) => ({
    value: id,
    title: name,
    detail: format.area(areaHa),
  });

  return (
    <View style={styles.picker}>
      <PickerField label={t('weather.field')} value={field.name} onPress={() => setOpen(true)} />
      {open && (
        <ChoiceSheet
          title={t('weather.field')}
          options={fields.map(optionOf)}
          value={field.id}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export function WeatherScreen({ navigation }) {
  const { t } = useTranslation();
  const fields = useSortedFields();
  const [pickedId, pick] = useState(useRecords(lastVisitedFieldId));
  const field = fields.find(({ id }) => id === pickedId) ?? fields[0];

  return (
    <Screen title={t('common.tabs.Weather')}>
      {field ? (
        <>
          <FieldPicker fields={fields} field={field} onPick={pick} />
          <FieldForecast
            key={field.id}
            field={field}
            onRainMap={() => navigation.navigate('RainMap', { fieldId: field.id })}
          />
        </>
      ) : (
        <EmptyState
          icon="partly-sunny-outline"
          title={t('weather.emptyTitle')}
          text={t('weather.emptyText')}
        >
          <Button label={t('weather.toFields')} onPress={() => navigation.navigate('Fields')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...centredColumn,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
});
