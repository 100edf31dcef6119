import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { areaHaOf } from '../../domain/fields/boundary.js';
import { useFormat } from '../../store/format.js';
import { PreviewList } from './PreviewList.jsx';
import { TargetSheet } from './TargetSheet.jsx';

const GROUPS = {
  ambiguous: { statuses: ['ambiguous'], tone: 'caution' },
  unmatched: { statuses: ['no-such-field', 'left-out'], tone: 'caution' },
  new: { statuses: ['new'], tone: 'good' },
  matched: { statuses: ['matched'], tone: 'good' },
};

/** One group of the file's fields. A tap on any lets the user say which field it is. */
export function FieldMatches({ group, plan, repaired, onTarget }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asked, setAsked] = useState(null);
  const { statuses, tone } = GROUPS[group];
  const nameOf = (id) => plan.fields.find((field) => field.id === id).name;

  function detailOf({ status, name, newName, boundary, fieldIds }) {
    if (status === 'matched')
      return t('exchange.goesTo', { names: fieldIds.map(nameOf).join(', ') });
    if (status !== 'new') return t(`exchange.reasons.${status}`);
    return [
      format.area(areaHaOf(boundary)),
      newName !== name && t('exchange.savedAs', { name: newName }),
      repaired.includes(name) && t('exchange.repaired'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <>
      <PreviewList
        title={t(`exchange.groups.${group}.title`)}
        text={t(`exchange.groups.${group}.text`)}
        tone={tone}
        items={plan.entries.filter((entry) => statuses.includes(entry.status))}
        renderRow={(entry) => (
          <ListRow title={entry.name} detail={detailOf(entry)} onPress={() => setAsked(entry)} />
        )}
      />
      {asked && (
        <TargetSheet
          entry={asked}
          fields={plan.fields}
          onPick={(target) => onTarget(asked.name, target)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
