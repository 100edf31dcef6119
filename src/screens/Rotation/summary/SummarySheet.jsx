import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Page, Sheet, StatStrip } from '../../../components/index.js';
import { summariseSeason } from '../../../domain/rotation/index.js';
import { useFormat } from '../../../store/format.js';
import { useFarm } from '../../../store/rotation/farm.js';
import { findingText } from '../../../utils/rotationText.js';
import { ShareBar } from '../../../components/crops/ShareBar.jsx';
import { CropTotal } from './CropTotal.jsx';
import { Diversification } from './Diversification.jsx';

export function SummarySheet({ year, selectYear, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const summary = summariseSeason(useFarm(), year);
  const { crops, totalHa, unplannedHa, changedShare } = summary;

  const leaveTo = (next) => () => {
    onClose();
    next();
  };

  return (
    <Sheet title={t('rotation.summaryOf', { year })} onClose={onClose}>
      <Page>
        <StatStrip
          stats={[
            { label: t('rotation.withCrop'), value: format.area(totalHa - unplannedHa) },
            { label: t('rotation.unplanned'), value: format.area(unplannedHa) },
            {
              label: t('rotation.changesCrop'),
              value: changedShare === null ? '–' : format.percent(changedShare),
            },
          ]}
        />
        {crops.length > 0 && (
          <Card>
            <ShareBar
              areas={crops.map(({ crop, areaHa }) => [crop, areaHa])}
              totalHa={totalHa}
              height={14}
            />
            {crops.map((total) => (
              <CropTotal key={total.crop} {...total} />
            ))}
          </Card>
        )}
        {summary.overShare.map((hint, i) => (
          <Notice key={i} tone="caution" text={findingText(hint, format)} />
        ))}
        <Diversification {...summary} />
        <Button
          kind="second"
          icon="map-outline"
          label={t('rotation.showOnMap')}
          onPress={leaveTo(() => navigation.navigate('CropMap', { year }))}
        />
        <Button
          kind="second"
          icon="checkbox-outline"
          label={t('rotation.selectSeason', { year })}
          onPress={leaveTo(() => selectYear(year))}
        />
      </Page>
    </Sheet>
  );
}
