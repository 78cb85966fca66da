import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/**
 * Screen readers say `text` when it changes; the children show it. Android hears
 * only of changes, so keep this mounted while there is nothing to say.
 */
export const LiveRegion = ({ text, ...props }) => {
  // iOS has no live regions.
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
  // A view that only lays out would be dropped, and the region with it.
  return <View collapsable={false} aria-live="polite" {...props} />;
};
