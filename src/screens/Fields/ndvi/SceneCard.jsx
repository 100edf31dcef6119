import { isUsableScene } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Notice, Row, StatStrip } from '../../../components/index.js';
import { cloudShare } from '../../../domain/fields/scenes.js';
import { useFormat } from '../../../store/format.js';
import { ndviText } from './figures.js';
import { Legend } from './Legend.jsx';
import { ProblemZones } from './ProblemZones.jsx';
import { SceneTrouble } from './SceneTrouble.jsx';

const FIGURES = ['meanNdvi', 'minNdvi', 'maxNdvi'];

/** What one date shows: its figures, the key to its colours and its problem zones. */
export function SceneCard({ field, scene, sample, onZonePress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isSeen = Number.isFinite(scene.meanNdvi);
  const stats = FIGURES.map((figure) => ({
    label: t(`ndvi.figures.${figure}`),
    value: ndviText(format, scene[figure]),
  }));
  const percent = format.percent(cloudShare(scene));

  return (
    <Card testID="scene-card">
      <Row wrap style={styles.heading}>
        <AppText kind="heading" role="heading">
          NDVI · {format.date(scene.date)}
        </AppText>
        {sample && <Badge tone="caution" label={t('ndvi.sample')} />}
      </Row>
      <SceneTrouble scene={scene} />
      {scene.state !== 'online-only' && (
        <>
          {!isUsableScene(scene) && (
            <Notice
              tone="caution"
              icon="cloud"
              text={isSeen ? t('ndvi.mostlyHidden', { percent }) : t('ndvi.whollyHidden')}
            />
          )}
          {isSeen && <StatStrip stats={stats} />}
          <Legend />
          {isSeen && <ProblemZones field={field} scene={scene} onPress={onZonePress} />}
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' } });
