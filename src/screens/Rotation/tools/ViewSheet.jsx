import { useTranslation } from 'react-i18next';
import { Button, Chip, FormField, Page, Row, Sheet } from '../../../components/index.js';
import { cropAreas } from '../../../domain/grid/view.js';
import { useFormat } from '../../../store/format.js';
import { useGridRows } from '../../../store/rotation/rows.js';
import { YearsField } from './YearsField.jsx';

export function ViewSheet({ rows, view, changeView, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const chosenCrop = view.show === 'crop' && view.crop;
  const crops = new Set(
    [...cropAreas(useGridRows(), view.year).map(([crop]) => crop), chosenCrop].filter(Boolean),
  );

  return (
    <Sheet
      title={t('rotation.sortAndFilter')}
      onClose={onClose}
      footer={<Button label={t('rotation.showFields', { count: rows.length })} onPress={onClose} />}
    >
      <Page>
        <YearsField
          label={t('rotation.season')}
          chosen={[view.year]}
          onPress={(year) => changeView({ year })}
        />
        <FormField label={t('rotation.sortBy')}>
          <Row wrap>
            {['name', 'area', 'crop'].map((sort) => (
              <Chip
                key={sort}
                label={t(`rotation.sort.${sort}`)}
                selected={view.sort === sort}
                onPress={() => changeView({ sort })}
              />
            ))}
          </Row>
        </FormField>
        <FormField label={t('rotation.showOnly')}>
          <Row wrap>
            {['all', 'empty', 'warnings'].map((show) => (
              <Chip
                key={show}
                label={t(`rotation.show.${show}`)}
                selected={view.show === show}
                onPress={() => changeView({ show })}
              />
            ))}
            {[...crops].map((crop) => (
              <Chip
                key={crop}
                label={format.crop(crop)}
                selected={crop === chosenCrop}
                onPress={() => changeView({ show: 'crop', crop })}
              />
            ))}
          </Row>
        </FormField>
      </Page>
    </Sheet>
  );
}
