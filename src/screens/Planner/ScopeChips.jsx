import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../components/index.js';
import { plannableYears } from '../../domain/planning/years.js';
import { useSortedFields } from '../../store/format.js';
import { useToday } from '../../store/today.js';
import { FieldsSheet } from './FieldsSheet.jsx';

/** Which seasons and fields to plan, and whether to redo their plans. */
export function ScopeChips({ request: { chosen, choose, outline, hasPlans } }) {
  const { t } = useTranslation();
  const allYears = plannableYears(useToday());
  const fields = useSortedFields();
  const [pickingFields, setPickingFields] = useState(false);

  const ownCrops = new Map(outline.leftOut.map(({ fieldId, crop }) => [fieldId, crop]));
  const isIncluded = ({ id }) => chosen.include[id] ?? !ownCrops.has(id);

  function toggleYear(toggled) {
    const years = allYears.filter((year) => chosen.years.includes(year) !== (year === toggled));
    if (years.length) choose({ years });
  }

  function include(some, included) {
    const changes = Object.fromEntries(some.map(({ id }) => [id, included]));
    choose({ include: { ...chosen.include, ...changes } });
  }

  return (
    <Row wrap>
      {allYears.map((year) => (
        <Chip
          key={year}
          label={year}
          selected={chosen.years.includes(year)}
          onPress={() => toggleYear(year)}
        />
      ))}
      <Chip
        icon="options-outline"
        label={t('rotation.fieldCount', { count: fields.filter(isIncluded).length })}
        onPress={() => setPickingFields(true)}
      />
      {hasPlans && (
        <Chip
          icon={chosen.redo ? 'checkbox' : 'square-outline'}
          label={t('planner.redo')}
          selected={chosen.redo}
          onPress={() => choose({ redo: !chosen.redo })}
        />
      )}
      {pickingFields && (
        <FieldsSheet
          fields={fields}
          ownCrops={ownCrops}
          isIncluded={isIncluded}
          onInclude={include}
          onClose={() => setPickingFields(false)}
        />
      )}
    </Row>
  );
}
