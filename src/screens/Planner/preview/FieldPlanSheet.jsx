import { useTranslation } from 'react-i18next';
import { CropSwatch } from '../../../components/crops/index.js';
import { SeasonStrip } from '../../../components/crops/SeasonStrip.jsx';
import { AppText, Card, Fill, Notice, Page, Row, Sheet } from '../../../components/index.js';
import { findingsOf } from '../../../domain/grid/cells.js';
import { reasonsForCell } from '../../../domain/rotation/index.js';
import { useFormat } from '../../../store/format.js';
import { usePreferences } from '../../../store/rotation/farm.js';
import { findingText, reasonsText } from '../../../utils/rotationText.js';

const EARLIER_SEASONS = [4, 3, 2, 1];

/** One field's recent history, and why the plan gives it each crop or leaves a cell `empty`. */
export function FieldPlanSheet({ row, empty, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const preferences = usePreferences();
  const { field, seasons, cells } = row;
  const findings = findingsOf(field.id, seasons, preferences);

  const why = ({ year, crop }) =>
    crop
      ? reasonsText(reasonsForCell(seasons, year, preferences), format)
      : t(`planner.whyEmpty.${empty.find((cell) => cell.year === year).reason}`);

  return (
    <Sheet title={field.name} subtitle={format.area(field.areaHa)} onClose={onClose}>
      <Page tabIndex={0}>
        <SeasonStrip row={row} years={EARLIER_SEASONS.map((back) => cells[0].year - back)} />
        {cells.map((cell) => (
          <Card key={cell.year}>
            <Row>
              <CropSwatch crop={cell.crop} size={32} />
              <Fill>
                <AppText kind="label">
                  {cell.year} · {cell.crop ? format.crop(cell.crop) : t('planner.staysEmpty')}
                </AppText>
                <AppText kind="caption" muted>
                  {why(cell)}
                </AppText>
              </Fill>
            </Row>
            {findings
              .filter(({ year }) => year === cell.year)
              .map((finding, i) => (
                <Notice key={i} tone="caution" text={findingText(finding, format)} />
              ))}
          </Card>
        ))}
      </Page>
    </Sheet>
  );
}
