export { AccountScreen as Account } from './AccountScreen.jsx';
