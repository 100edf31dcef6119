export { ImportScreen as Import } from './ImportScreen.jsx';
