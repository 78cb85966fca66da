import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * Screen readers say `text` when it changes; the children show it. Android hears
 * only of changes, so keep this mounted while there is nothing to say. Each new
 * `repeatKey` has the text said in full, even if it is the same.
 */
export const LiveRegion = ({ text, repeatKey, ...props }) => {
  // iOS has no live regions.
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      const queue = repeatKey !== undefined;
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue });
    }
  }, [text, repeatKey]);
  // A view that only lays out would be dropped, and the region with it.
  return <View collapsable={false} aria-live="polite" {...props} />;
};
