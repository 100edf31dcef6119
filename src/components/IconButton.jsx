import { StyleSheet } from 'react-native';
import { TOUCH, colours } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';

export function IconButton({ icon, label, colour, size = 24, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}

export const HeaderButton = (props) => <IconButton colour={colours.lime} {...props} />;

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
