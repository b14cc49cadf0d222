import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells screen readers each new value of `text` after the first. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text && text !== previousText.current) AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
