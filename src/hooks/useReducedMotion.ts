import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Follows the system's reduced-motion setting, through one subscription for the whole app. */
export const useReducedMotion = create<boolean>((setIsReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return false;
});
