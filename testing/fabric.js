// Which views React Native's renderer keeps on a phone: `formsStackingContext` in
// ViewShadowNode.cpp. Any other View is dropped, or, if it only paints or has a
// testID, loses its children to its parent (sliceChildShadowNodeViewPairs.cpp).
import { Platform, processColor, StyleSheet } from 'react-native';

export const isAndroid = Platform.OS === 'android';
const { flatten } = StyleSheet;

// `ViewEvents`, in the view's propsConversions.h. Layout and accessibility
// handlers are not among them.
const TOUCH_HANDLER =
  /^on(Pointer|Click|Touch|Responder|(Start|Move)ShouldSetResponder|ShouldBlockNativeResponder)/;

const isSet = (value, usual) => value !== undefined && value !== usual;
const isVisible = (color) => processColor(color) >>> 24 > 0;

export const styleOf = ({ props }) => flatten(props.style) ?? {};

/** Takes nodes of the test renderer's JSON. Only a View is ever flattened. */
export const keepsItsChildren = (node, parent) => {
  if (node.type !== 'RCTView') return true;
  const view = { ...node.props, ...styleOf(node) };
  return [
    parent?.props.collapsableChildren === false,
    view.collapsable === false,
    ['none', 'box-only'].includes(view.pointerEvents),
    view.nativeID,
    view.accessible,
    isSet(view.opacity, 1),
    view.transform?.length,
    isSet(view.zIndex) && view.position !== 'static',
    view.display === 'none',
    isSet(view.overflow, 'visible'),
    Object.keys(view).some((name) => TOUCH_HANDLER.test(name) && view[name]),
    isVisible(view.shadowColor),
    view.accessibilityElementsHidden,
    view.accessibilityViewIsModal,
    isSet(view.importantForAccessibility, 'auto'),
    view.removeClippedSubviews,
    isSet(view.cursor, 'auto'),
    view.filter?.length,
    isSet(view.mixBlendMode, 'normal'),
    view.isolation === 'isolate',
    view.experimental_accessibilityOrder?.length,
    isAndroid && view.elevation,
  ].some(Boolean);
};
