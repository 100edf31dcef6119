import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  showToast,
  useAction,
  useLeaveGuard,
} from '../../components/index.js';
import { cellsToWrite, previewRows } from '../../domain/planning/preview.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { useFarm } from '../../store/rotation/farm.js';
import { useGridRows } from '../../store/rotation/rows.js';
import { useToday } from '../../store/today.js';
import { errorText } from '../../utils/errorText.js';
import { PlanFigures } from './preview/PlanFigures.jsx';
import { PlanNotes } from './preview/PlanNotes.jsx';
import { PreviewList } from './preview/PreviewList.jsx';
import { ScopeChips } from './ScopeChips.jsx';
import { TargetsCard } from './targets/TargetsCard.jsx';
import { usePlan } from './usePlan.js';
import { usePlanRequest } from './usePlanRequest.js';

export function PlannerScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const current = { farm: useFarm(), gridRows: useGridRows() };
  // Using the plan changes the farm, and a screen that is closing need not plan that one too.
  const [held, hold] = useState(null);
  const { farm, gridRows } = held ?? current;
  const { setCells } = useRotationEdits();
  const request = usePlanRequest(farm);
  const { plan, error, years, working } = usePlan(farm, request.options);
  const allowLeaving = useLeaveGuard(request.isEdited);

  const { preferences } = farm;
  const rows = useMemo(
    () => (plan ? previewRows(gridRows, plan, { preferences, today }) : []),
    [gridRows, plan, preferences, today],
  );

  const [apply] = useAction(async () => {
    hold(current);
    const saving = setCells(cellsToWrite(plan), { preferences: request.targetsToSave() });
    saving.catch(() => hold(null));
    const count = await saving;
    allowLeaving();
    navigation.goBack();
    showToast(t('rotation.changed', { count }));
  });

  const { unrecorded } = request;
  const isIdle = !!plan && !rows.length;
  return (
    <Screen
      title={t('rotation.planForMe')}
      footer={
        <Button
          icon="checkmark-circle"
          label={working ? t('planner.working') : t('planner.use')}
          busy={working || !!held}
          disabled={!plan?.seasons.length || request.hasWrongArea}
          onPress={apply}
        />
      }
    >
      <PreviewList rows={rows} years={years} empty={plan?.empty}>
        <ScopeChips request={request} />
        {!!unrecorded && (
          <Notice
            text={t('planner.unrecorded', {
              year: unrecorded.year,
              area: format.area(unrecorded.openHa),
            })}
          />
        )}
        {error ? (
          <Notice tone="fault" text={errorText(error, 'planner')} />
        ) : isIdle ? (
          <Notice text={request.hasPlans ? t('planner.allPlanned') : t('planner.nothingToFill')} />
        ) : (
          <PlanFigures plan={plan} rows={rows} />
        )}
        {request.outline.land.some(({ openHa }) => openHa > 0) && (
          <TargetsCard request={request} totals={plan?.totals} />
        )}
        {!!plan && <PlanNotes plan={plan} rows={rows} />}
      </PreviewList>
    </Screen>
  );
}
