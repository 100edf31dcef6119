export { CropMapScreen as CropMap } from './CropMapScreen.jsx';
export { CropRulesScreen as CropRules } from './CropRulesScreen.jsx';
export { FieldHistoryScreen as FieldHistory } from './FieldHistoryScreen.jsx';
export { RotationScreen as Rotation } from './RotationScreen.jsx';
