import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text` each time that it changes. The initial text and null are not spoken. */
export function useAnnouncement(text: string | null): void {
  const previousText = useRef(text);

  useEffect(() => {
    if (text !== null && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}

/** Has VoiceOver speak `text` when it appears or changes, because aria-live has no effect on iOS. */
export function useLiveRegion(text: string | null): void {
  useEffect(() => {
    if (text !== null && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
