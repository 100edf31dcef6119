import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropPickerSheet } from '../../../components/crops/index.js';
import { Card, Chip, Row, showToast } from '../../../components/index.js';
import { sumBy } from '../../../domain/collect.js';
import { fittedToLand, meanAreas, withTarget } from '../../../domain/planning/areas.js';
import { staysInPlace } from '../../../domain/rotation/index.js';
import { usePreferences } from '../../../store/rotation/farm.js';
import { RunningTotal } from './RunningTotal.jsx';
import { SeasonChoice } from './SeasonChoice.jsx';
import { TargetRow } from './TargetRow.jsx';

/** The area wanted for each crop, in every season alike or in one. `totals` are the plan's. */
export function TargetsCard({ request, totals }) {
  const { chosen, choose, outline, options, hasSpare, noteWrongArea } = request;
  const { t } = useTranslation();
  const preferences = usePreferences();
  const [pickedYear, pickYear] = useState(null);
  const [touched, setTouched] = useState([]);
  const [adding, setAdding] = useState(false);

  const { targets, years } = options;
  const year = years.includes(pickedYear) ? pickedYear : null;
  const isShown = (season) => !year || season.year === year;
  const lands = outline.land.filter(isShown);
  const areas = meanAreas(targets, lands);
  const change = (changed) => choose({ ownTargets: { ...chosen.ownTargets, ...changed } });

  const planned = totals?.filter(isShown) ?? [];
  const plannedHa = (crop) =>
    sumBy(planned, ({ crops }) => crops.find((total) => total.crop === crop)?.plannedHa ?? 0) /
    planned.length;

  function setArea(crop, areaHa) {
    if (!touched.includes(crop)) setTouched([...touched, crop]);
    change(withTarget(targets, lands, crop, areaHa));
  }

  function add(crop) {
    if (staysInPlace(crop, preferences)) showToast(t('planner.staysInPlace'));
    else if (areas.crops.every(([listed]) => listed !== crop)) setArea(crop, 0);
  }

  function reset() {
    setTouched([]);
    change(Object.fromEntries(lands.map((land) => [land.year, null])));
  }

  return (
    <Card>
      <SeasonChoice years={years} year={year} onPick={pickYear} />
      <RunningTotal {...areas} onFit={() => change(fittedToLand(targets, lands, touched))} />
      {areas.crops.map(([crop, targetHa]) => (
        <TargetRow
          key={crop}
          crop={crop}
          targetHa={targetHa}
          plannedHa={planned.length ? plannedHa(crop) : null}
          landHa={areas.landHa}
          whileWrong={noteWrongArea}
          onChange={(areaHa) => setArea(crop, areaHa)}
        />
      ))}
      <Row wrap>
        <Chip icon="add" label={t('rotation.addCrop')} onPress={() => setAdding(true)} />
        {lands.some((land) => chosen.ownTargets[land.year]) && (
          <Chip icon="refresh" label={t('planner.usualAreas')} onPress={reset} />
        )}
        {hasSpare && (
          <Chip
            icon={chosen.leaveSpare ? 'checkbox' : 'square-outline'}
            label={t('planner.leaveSpare')}
            selected={chosen.leaveSpare}
            onPress={() => choose({ leaveSpare: !chosen.leaveSpare })}
          />
        )}
      </Row>
      {adding && <CropPickerSheet onPick={add} onClose={() => setAdding(false)} />}
    </Card>
  );
}
