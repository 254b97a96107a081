import { TabBarLayoutCallbackContext } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, Text, Touchable } from 'components/ui';
import { useServices } from 'contexts/AppContext';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { createStyles } from 'navigation/TabBar.style';
import { SPACING } from 'styles/theme';

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

const ICONS_BY_TAB = {
  Medications: 'pills',
  History: 'history',
  Insights: 'chart-bar',
  Reminders: 'bell',
  Settings: 'cog',
};

export function TabBar({ state, navigation, insets }) {
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const [centersByName, setCentersByName] = useState({});
  const selectedRoute = state.routes[state.index];

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      haptics.playFeedback('selection');
      navigation.navigate(route.name);
    }
  }

  function storeCenter(route, { x, width }) {
    setCentersByName((centers) => ({ ...centers, [route.name]: x + width / 2 }));
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      onLayout={(event) => reportLayout(event.nativeEvent.layout)}
    >
      <View style={styles.background}>
        {Platform.OS === 'ios' && <BlurView tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />}
        <View style={styles.surface} />
      </View>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route) => (
          <Tab
            key={route.key}
            route={route}
            isSelected={route === selectedRoute}
            onSelect={selectTab}
            onMeasure={storeCenter}
          />
        ))}
      </View>
      {selectedRoute.name in centersByName && <Indicator centerX={centersByName[selectedRoute.name]} />}
    </View>
  );
}

function Tab({ route, isSelected, onSelect, onMeasure }) {
  const { name } = route;
  const { isStacked } = useTheme();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';

  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      style={[styles.tab, isSelected && styles.selectedTab]}
      onPress={() => onSelect(route, isSelected)}
      onLayout={(event) => onMeasure(route, event.nativeEvent.layout)}
    >
      <Icon name={ICONS_BY_TAB[name]} size={20} color={color} />
      {/* Five large labels do not fit side by side. */}
      {(isSelected || !isStacked) && (
        <Text variant="fixed" weight="semibold" color={color}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

function Indicator({ centerX }) {
  const styles = useStyles(createStyles);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(centerX, { duration: 200 }) }],
  }));
  return <Animated.View style={[styles.indicator, positionStyle]} />;
}
