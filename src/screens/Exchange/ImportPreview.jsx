import { LIMITS } from '@fieldturn/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Page,
  Screen,
  showToast,
  useAction,
  useLeaveGuard,
} from '../../components/index.js';
import { NO_CHOICES } from '../../domain/exchange/index.js';
import { useServices, useWorkspace } from '../../store/context.js';
import { applyImport } from '../../store/exchange/applyImport.js';
import { useToday } from '../../store/today.js';
import { CellChanges, CellConflicts } from './CellChanges.jsx';
import { FieldMatches } from './FieldMatches.jsx';
import { FileSummary } from './FileSummary.jsx';
import { nextFrame } from './nextFrame.js';
import { SkippedList } from './SkippedList.jsx';
import { UnknownCrops } from './UnknownCrops.jsx';
import { useImportPlan } from './useImportPlan.js';

/** Why a plan cannot be confirmed, as a key of `exchange.obstacles`, or null. */
function obstacleTo({ added, changes, conflicts, entries, fields, excess }) {
  if (excess) return 'excess';
  if (added.length || changes.length) return null;
  if (conflicts.length) return 'onlyConflicts';
  if (entries.some((entry) => entry.status === 'matched')) return 'nothingNew';
  if (!entries.length || entries[0].boundary) return 'nothingUsable';
  return fields.length ? 'nothingMatched' : 'noFields';
}

export function ImportPreview({
  fileName,
  file,
  choices = NO_CHOICES,
  onChoices,
  onNameColumn,
  onOtherFile,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { records } = useWorkspace();
  const today = useToday();
  const release = useLeaveGuard(choices !== NO_CHOICES);
  // Once stored, the plan stays on show while the screen slides away.
  const [confirmed, setConfirmed] = useState(null);
  const current = useImportPlan(file, choices);
  const plan = confirmed ?? current;
  const obstacle = obstacleTo(plan);

  const [store] = useAction(async () => {
    await nextFrame();
    await applyImport({ services, records, today }, plan);
  }, 'exchange');

  async function confirm() {
    setConfirmed(plan);
    if (!(await store())) return setConfirmed(null);
    showToast(t('exchange.done', { fields: plan.added.length, cells: plan.changes.length }));
    release();
    if (navigation.isFocused()) navigation.goBack();
  }

  const decide = (kind) => (key, value) => {
    const decided = new Map(choices[kind]).set(key, value);
    if (value === undefined) decided.delete(key);
    onChoices({ ...choices, [kind]: decided });
  };
  const matching = { plan, repaired: file.repaired, onTarget: decide('targets') };

  return (
    <Screen
      title={t('exchange.previewTitle')}
      footer={
        <Button
          label={t('exchange.confirm')}
          busy={!!confirmed}
          disabled={!!obstacle}
          onPress={confirm}
        />
      }
    >
      <Page>
        <FileSummary
          fileName={fileName}
          plan={plan}
          nameColumns={file.nameColumns}
          onNameColumn={onNameColumn}
          onOtherFile={onOtherFile}
        />
        {obstacle && (
          <Notice
            tone={plan.excess ? 'fault' : 'caution'}
            text={t(`exchange.obstacles.${obstacle}`, {
              excess: plan.excess,
              limit: LIMITS.fields,
            })}
          />
        )}
        <FieldMatches group="ambiguous" {...matching} />
        <FieldMatches group="unmatched" {...matching} />
        <UnknownCrops crops={plan.unknownCrops} onMap={decide('crops')} />
        <CellConflicts
          plan={plan}
          overwrite={choices.overwrite}
          onOverwrite={(overwrite) => onChoices({ ...choices, overwrite })}
        />
        <FieldMatches group="new" {...matching} />
        <FieldMatches group="matched" {...matching} />
        <CellChanges plan={plan} />
        <SkippedList skipped={plan.skipped} />
      </Page>
    </Screen>
  );
}
