export { FieldsScreen as Fields } from './FieldsScreen.jsx';
