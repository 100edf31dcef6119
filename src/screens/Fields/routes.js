export { CompareScreen as CompareDates } from './CompareScreen.jsx';
export { DrawFieldScreen as DrawField } from './DrawFieldScreen.jsx';
export { EditBoundaryScreen as EditBoundary } from './EditBoundaryScreen.jsx';
export { EditFieldScreen as EditField } from './EditFieldScreen.jsx';
export { FieldDetailScreen as FieldDetail } from './FieldDetailScreen.jsx';
export { FieldsScreen as Fields } from './FieldsScreen.jsx';
