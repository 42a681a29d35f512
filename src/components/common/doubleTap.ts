import type { GestureResponderEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

// One value for the whole app, because the second tap often lands on another control: the first one replaced the screen.
let previousTap = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** Records the tap of `event` and returns true, unless it is the second tap of a double tap. */
export function acceptTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const distance = Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY);
  if (timestamp - previousTap.timestamp < MAX_INTERVAL_MS && distance < MAX_DISTANCE) return false;
  previousTap = { timestamp, pageX, pageY };
  return true;
}
