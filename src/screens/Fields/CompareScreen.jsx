import { isUsableScene } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, Notice, Page, Row, Screen } from '../../components/index.js';
import { datesToCompare } from '../../domain/fields/scenes.js';
import { useImagery } from '../../store/scenes/hooks.js';
import { Changes } from './ndvi/Changes.jsx';
import { ComparedDate } from './ndvi/ComparedDate.jsx';
import { Credit } from './ndvi/Credit.jsx';
import { Legend } from './ndvi/Legend.jsx';
import { SceneTrouble } from './ndvi/SceneTrouble.jsx';
import { useScene } from './ndvi/useScene.js';
import { withField } from './withField.jsx';

const NOTABLE_CLOUD_PCT = 10;

function Comparison({ field, imagery, dates, onChange }) {
  const { t } = useTranslation();
  const before = useScene(field, dates[0]);
  const after = useScene(field, dates[1]);

  const side = (scene, other) => ({
    field,
    scene,
    choices: imagery.scenes.filter((each) => isUsableScene(each) && each.date !== other.date),
    onPick: (date) => onChange([date, other.date].sort()),
  });

  return (
    <Page>
      <Row style={styles.sides}>
        <ComparedDate label={t('ndvi.before')} {...side(before, after)} />
        <ComparedDate label={t('ndvi.after')} {...side(after, before)} />
      </Row>
      <SceneTrouble scene={before} />
      <SceneTrouble scene={after} />
      <Changes before={before} after={after} />
      {Math.max(before.cloudPct, after.cloudPct) >= NOTABLE_CLOUD_PCT && (
        <Notice tone="caution" icon="cloud" text={t('ndvi.unevenGround')} />
      )}
      <Card>
        <Legend />
      </Card>
      <Credit imagery={imagery} />
    </Page>
  );
}

export const CompareScreen = withField(function Compare({ field, route }) {
  const { t } = useTranslation();
  const imagery = useImagery(field.id);
  const [picked, setPicked] = useState(null);
  // A boundary redrawn on another device takes the picked dates' scenes with it.
  const exists = (date) => imagery.scenes.some((scene) => scene.date === date);
  const dates = picked?.every(exists) ? picked : datesToCompare(imagery.scenes, route.params.date);

  return (
    <Screen title={`${t('ndvi.compare')} · ${field.name}`}>
      {dates ? (
        <Comparison field={field} imagery={imagery} dates={dates} onChange={setPicked} />
      ) : (
        <EmptyState icon="git-compare-outline" title={t('ndvi.needsTwoDates')} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ sides: { alignItems: 'flex-end' } });
