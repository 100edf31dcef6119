import { CellSheet } from '../../components/crops/index.js';
import { ExportSheet } from '../Exchange/ExportSheet.jsx';
import { SummarySheet } from './summary/SummarySheet.jsx';
import { CopySeasonSheet } from './tools/CopySeasonSheet.jsx';
import { GridMenu } from './tools/GridMenu.jsx';
import { ReplaceCropSheet } from './tools/ReplaceCropSheet.jsx';
import { SequencesSheet } from './tools/SequencesSheet.jsx';
import { ViewSheet } from './tools/ViewSheet.jsx';

/** The sheets that open over the grid, one at a time. */
export const GRID_SHEETS = {
  cell: CellSheet,
  summary: SummarySheet,
  menu: GridMenu,
  view: ViewSheet,
  copy: CopySeasonSheet,
  replace: ReplaceCropSheet,
  sequences: SequencesSheet,
  export: ExportSheet,
};
