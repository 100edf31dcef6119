export { CellSheet } from './CellSheet.jsx';
export { CropField } from './CropField.jsx';
export { CropPickerSheet } from './CropPickerSheet.jsx';
export { CropRulesSheet } from './CropRulesSheet.jsx';
export { CropSwatch } from './CropSwatch.jsx';
export { FieldRotation } from './FieldRotation.jsx';
export { SeasonCells, useCellSize } from './SeasonCells.jsx';
export { seasonText } from './seasonText.js';
