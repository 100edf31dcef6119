import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  FloatingButton,
  HeaderButton,
  Screen,
} from '../../components/index.js';
import { plainView, rowsInView } from '../../domain/grid/view.js';
import { yearOf } from '../../domain/seasons/index.js';
import { useFormat } from '../../store/format.js';
import { useGridRows } from '../../store/rotation/rows.js';
import { useToday } from '../../store/today.js';
import { Grid } from './grid/Grid.jsx';
import { GridToolbar } from './grid/GridToolbar.jsx';
import { useGridLayout } from './grid/useGridLayout.js';
import { GridActions } from './GridActions.jsx';
import { GRID_SHEETS } from './gridSheets.js';
import { SelectionBar } from './tools/SelectionBar.jsx';
import { useSelection } from './tools/useSelection.js';

const fieldIdOf = (row) => row.field.id;

export function GridScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const allRows = useGridRows();
  const layout = useGridLayout(today);
  const selection = useSelection();
  const [view, setView] = useState(() => plainView(yearOf(today)));
  const [sheet, openSheet] = useState(null);

  const rows = useMemo(
    () => rowsInView(allRows, view, (a, b) => format.compare(format.crop(a), format.crop(b))),
    [allRows, view, format],
  );
  const changeView = (changes) => setView((current) => ({ ...current, ...changes }));

  const { active: selecting, toggle } = selection;
  const taps = useMemo(
    () => ({
      cell: (fieldId, year) =>
        selecting ? toggle([fieldId], [year]) : openSheet({ name: 'cell', fieldId, year }),
      hold: (fieldId, years) => toggle([fieldId], years),
      name: (fieldId, years) =>
        selecting ? toggle([fieldId], years) : navigation.navigate('FieldHistory', { fieldId }),
    }),
    [selecting, toggle, navigation],
  );
  const selectYear = useCallback((year) => toggle(rows.map(fieldIdOf), [year]), [toggle, rows]);
  const summarise = useCallback((year) => openSheet({ name: 'summary', year }), []);
  const OpenSheet = GRID_SHEETS[sheet?.name];

  return (
    <Screen
      title={
        selecting ? t('rotation.selected', { total: selection.cells.length }) : t('crops.rotation')
      }
      leading={
        selecting && (
          <HeaderButton icon="close" label={t('rotation.endSelection')} onPress={selection.end} />
        )
      }
      actions={
        !selecting && (
          <GridActions
            onMap={() => navigation.navigate('CropMap')}
            onMenu={() => openSheet({ name: 'menu' })}
          />
        )
      }
    >
      <GridToolbar allRows={allRows} view={view} layout={layout} onChange={changeView} />
      {rows.length ? (
        <Grid
          rows={rows}
          allRows={allRows}
          view={view}
          layout={layout}
          selection={selection.byField}
          taps={taps}
          onYear={selecting ? selectYear : summarise}
        />
      ) : (
        <EmptyState icon="search-outline" title={t('rotation.noMatch')}>
          <Button
            kind="second"
            label={t('rotation.showAll')}
            onPress={() => changeView({ query: '', show: 'all' })}
          />
        </EmptyState>
      )}
      {selecting ? (
        <SelectionBar selection={selection} onSequence={() => openSheet({ name: 'sequences' })} />
      ) : (
        <FloatingButton
          shown
          icon="sparkles"
          label={t('rotation.planForMe')}
          onPress={() => navigation.navigate('Planner')}
        />
      )}
      {OpenSheet && (
        <OpenSheet
          {...sheet}
          {...{ rows, view, changeView, selection, selectYear, openSheet }}
          filtered={rows.length < allRows.length}
          onClose={() => openSheet(null)}
        />
      )}
    </Screen>
  );
}
