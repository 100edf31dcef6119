import { LIMITS } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { CropField } from '../../../components/crops/index.js';
import { DateField, TextField } from '../../../components/index.js';
import { seasonForEntry } from '../../../domain/seasons/index.js';
import { SeasonMove } from './SeasonMove.jsx';

const seasonOf = ({ values }) => seasonForEntry(values.year, values.sowingDate);

export function NameInput({ form }) {
  const { t } = useTranslation();
  const problem = (form.submitCount > 0 || !!form.values.name) && form.errors.name;
  return (
    <TextField
      label={t('fields.name')}
      value={form.values.name}
      error={problem && t(`fields.errors.${problem}`, { limit: LIMITS.fieldName })}
      autoCorrect={false}
      enterKeyHint="done"
      onChangeText={form.handleChange('name')}
    />
  );
}

export function CropInput({ form }) {
  const { t } = useTranslation();
  const { values, initialValues } = form;

  function pick(crop) {
    const isOldCropsDate = crop !== values.crop && values.sowingDate === initialValues.sowingDate;
    const sowingDate = !crop || isOldCropsDate ? null : values.sowingDate;
    form.setValues({ ...values, crop, sowingDate, cropGiven: true });
  }

  return (
    <CropField
      label={t('fields.cropOf', { year: seasonOf(form) })}
      value={values.crop}
      onChange={pick}
    />
  );
}

export function SowingInput({ form }) {
  const { t } = useTranslation();
  const year = seasonOf(form);
  const problem = form.errors.sowingDate;
  return (
    <>
      <DateField
        label={t('crops.sowingDate')}
        value={form.values.sowingDate}
        error={
          problem && t([`fields.errors.${problem}`, `crops.dateProblems.${problem}`], { year })
        }
        onChange={(date) => form.setFieldValue('sowingDate', date)}
      />
      {year !== form.values.year && !!form.values.crop && <SeasonMove form={form} to={year} />}
    </>
  );
}
