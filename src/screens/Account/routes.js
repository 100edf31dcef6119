export { AccountScreen as Account } from './AccountScreen.jsx';
export { RefusedChangesScreen as RefusedChanges } from './RefusedChangesScreen.jsx';
