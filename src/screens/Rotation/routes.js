export { RotationScreen as Rotation } from './RotationScreen.jsx';
