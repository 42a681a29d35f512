import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { WeekTotals } from '../../api/generated';
import { useUnits } from '../../hooks/useProfile';
import { describeWeek, summarizeWeeks } from '../../i18n/progressLabels';
import type { WeekScale } from './PlotFrame';

// A touch that moves less than this sideways is a tap, or a scroll of the list.
const MIN_DRAG_DISTANCE = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WeekSelectorProps {
  weeks: WeekTotals[];
  scale: WeekScale;
  selectedIndex: number;
  onTap: (weekIndex: number) => void;
  /** Called when a drag or a screen reader moves to another week. */
  onChange: (weekIndex: number) => void;
}

/** One touch target over both plots, because the column of a single week is too narrow for a finger. */
export function WeekSelector({ weeks, scale, selectedIndex, onTap, onChange }: WeekSelectorProps): ReactElement {
  const units = useUnits();
  const gesture = useRef({ startX: 0, startPageX: 0, isDrag: false });
  const selectedWeek = weeks[selectedIndex];

  function clampIndex(weekIndex: number): number {
    return Math.min(weeks.length - 1, Math.max(0, weekIndex));
  }

  /** Uses pageX, because on Android locationX changes its origin when the touch leaves the view. */
  function findTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    const x = gesture.current.startX + nativeEvent.pageX - gesture.current.startPageX;
    return clampIndex(Math.floor((x - scale.axisWidth) / scale.columnWidth));
  }

  function changeWeek(weekIndex: number): void {
    if (weekIndex === selectedIndex) return;
    void selectionAsync();
    onChange(weekIndex);
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    gesture.current = { startX: nativeEvent.locationX, startPageX: nativeEvent.pageX, isDrag: false };
  }

  function handleMove(event: GestureResponderEvent): void {
    gesture.current.isDrag ||= Math.abs(event.nativeEvent.pageX - gesture.current.startPageX) >= MIN_DRAG_DISTANCE;
    if (gesture.current.isDrag) changeWeek(findTouchedIndex(event));
  }

  function handleRelease(event: GestureResponderEvent): void {
    if (!gesture.current.isDrag) onTap(findTouchedIndex(event));
  }

  return (
    <View
      accessible
      // role="slider" does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={summarizeWeeks(weeks, units)}
      aria-valuetext={selectedWeek && describeWeek(selectedWeek, units)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeWeek(clampIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)))
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminationRequest={() => !gesture.current.isDrag}
      style={StyleSheet.absoluteFill}
    />
  );
}
