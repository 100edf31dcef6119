import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It fades while pressed or disabled. */
export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
