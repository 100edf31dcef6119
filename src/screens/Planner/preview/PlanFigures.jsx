import { useTranslation } from 'react-i18next';
import { StatStrip } from '../../../components/index.js';
import { sumBy } from '../../../domain/collect.js';
import { useFormat } from '../../../store/format.js';

export function PlanFigures({ plan, rows }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cells = plan?.seasons.length ?? 0;
  const warnings = sumBy(rows, (row) => row.newWarnings);
  const stats = [
    { label: t('planner.cellsFilled', { count: cells }), value: format.number(cells) },
    { label: t('planner.newWarnings'), value: format.number(warnings) },
    {
      label: t('planner.onTarget'),
      value: format.percent(Math.max(0, 1 - (plan?.offTarget ?? 0))),
    },
  ];
  return <StatStrip stats={plan ? stats : stats.map(({ label }) => ({ label, value: '–' }))} />;
}
