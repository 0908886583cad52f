import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartSelectorProps {
  label: string;
  /** In ascending order of `x`. */
  points: { x: number }[];
  selectedIndex: number;
  /** Read by screen readers. */
  selectedDescription: string;
  onSelect: (index: number) => void;
}

/** Covers the chart. A tap selects the nearest point, and a screen reader steps through them. */
export function ChartSelector({
  label,
  points,
  selectedIndex,
  selectedDescription,
  onSelect,
}: ChartSelectorProps): ReactElement {
  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const distances = points.map(point => Math.abs(point.x - nativeEvent.locationX));
    onSelect(distances.indexOf(Math.min(...distances)));
  }

  function selectAdjacentPoint({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clamp(selectedIndex + step, 0, points.length - 1));
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables VoiceOver's swipe up and down.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={selectedDescription}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentPoint}
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestPoint}
      style={StyleSheet.absoluteFill}
    />
  );
}
