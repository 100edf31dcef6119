export { CropField } from './CropField.jsx';
export { CropPickerSheet } from './CropPickerSheet.jsx';
export { CropSwatch } from './CropSwatch.jsx';
export { SeasonCells, useCellSize } from './SeasonCells.jsx';
