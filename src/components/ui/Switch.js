import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from 'components/ui/Touchable';
import { useTheme } from 'contexts/ThemeContext';
import { LIGHT_COLORS, MIN_TOUCH_SIZE, RADII } from 'styles/theme';

const THUMB_TRAVEL = 20;

/** The drawing of a switch, for a parent that has the switch role. */
export function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

export function Switch({ label, isOn, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      style={styles.target}
      onPress={() => onChange(!isOn)}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: 50, height: 30, padding: 2, borderRadius: RADII.full },
  thumb: { width: 26, height: 26, borderRadius: RADII.full, backgroundColor: LIGHT_COLORS.surface },
});
