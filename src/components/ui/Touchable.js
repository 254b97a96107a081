import { Pressable } from 'react-native';

/** A Pressable that shows its pressed and disabled states. */
export function Touchable({ role = 'button', disabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.45 }]}
      {...props}
    />
  );
}
