import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` each time that it changes. The initial text and null are not spoken. */
export function useAnnouncement(text: string | null): void {
  const previousText = useRef(text);

  useEffect(() => {
    if (text !== null && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
