import { useTranslation } from 'react-i18next';
import { AppText, Card, Fill, Icon, Row } from '../../../components/index.js';
import { tones } from '../../../constants/theme.js';
import { changeIn } from '../../../domain/fields/scenes.js';
import { useFormat } from '../../../store/format.js';
import { changeText, ndviText, zoneAreaText } from './figures.js';

const FIGURES = [
  { figure: 'meanNdvi', textOf: ndviText, better: 1 },
  { figure: 'problemAreaHa', textOf: zoneAreaText, better: -1 },
];

/** How the mean and the problem area changed between two scenes. */
export function Changes({ before, after }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      {FIGURES.map(({ figure, textOf, better }) => {
        const change = changeIn(figure, before, after);
        const { colour } = tones[!change ? 'neutral' : change * better > 0 ? 'good' : 'fault'];
        return (
          <Row key={figure} accessible testID={`change-${figure}`}>
            <Fill>
              <AppText kind="strong">{t(`ndvi.changes.${figure}`)}</AppText>
              <AppText kind="small" muted>
                {textOf(format, before[figure])} → {textOf(format, after[figure])}
              </AppText>
            </Fill>
            {!!change && (
              <Icon name={change > 0 ? 'trending-up' : 'trending-down'} colour={colour} />
            )}
            <AppText kind="heading" colour={colour}>
              {changeText(format, change, textOf)}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}
