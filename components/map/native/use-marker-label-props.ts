import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export type GetLabelProps = (label: string) => { accessibilityLabel: string; title?: string };

/**
 * The native maps read a marker's `title` aloud and ignore `accessibilityLabel`. A title also shows
 * a callout, so it is set only while a screen reader is on.
 */
export function useMarkerLabelProps(): GetLabelProps {
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(
      (isOn) => isOn && setIsScreenReaderOn(true),
    );
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsScreenReaderOn,
    );
    return () => subscription.remove();
  }, []);

  return (label) => ({ accessibilityLabel: label, title: isScreenReaderOn ? label : undefined });
}
