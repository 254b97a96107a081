import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** A ring that fills clockwise from the top as progress goes from 0 to 1, around children. */
export function ProgressRing({ size, progress, color, strokeWidth = size / 14, children }) {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', stroke: color, strokeWidth };

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.2} />
          <Circle {...circleProps} strokeLinecap="round" strokeDasharray={[progress * circumference, circumference]} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
