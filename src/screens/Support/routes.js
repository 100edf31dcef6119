export { SupportScreen as Support } from './SupportScreen.jsx';
