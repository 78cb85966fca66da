import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * Screen readers say `text` when it changes; the children show it. Android hears
 * only of changes, so keep this mounted while there is nothing to say. With an
 * `occasion`, each one is said in full, even if its text repeats.
 */
export const LiveRegion = ({ text, occasion, ...props }) => {
  // iOS has no live regions.
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      const queue = occasion !== undefined;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue });
    }
  }, [text, occasion]);
  // A view that only lays out would be dropped, and the region with it.
  return <View collapsable={false} aria-live="polite" {...props} />;
};
