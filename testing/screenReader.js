// What a phone would get wrong, mostly in TalkBack or VoiceOver, though a browser hides it.
import { isAndroid, keepsItsChildren, styleOf } from './fabric';

const ICON_GLYPHS = /[\u{F0000}-\u{FFFFD}]/gu;
const CONTROLS = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

const childrenOf = (node) => node.children ?? [];

// The mocks of TextInput and ScrollView leave `aria-*` as it is.
const labelOf = ({ props }) => props.accessibilityLabel ?? props['aria-label'];

const isHidden = (node) =>
  styleOf(node).display === 'none' ||
  (isAndroid
    ? node.props.importantForAccessibility === 'no-hide-descendants'
    : node.props.accessibilityElementsHidden);

const nameOf = (node) => {
  if (typeof node === 'string') return node.replace(ICON_GLYPHS, '').trim();
  if (isHidden(node)) return '';
  return labelOf(node) || childrenOf(node).map(nameOf).join(' ').trim();
};

const takesFocus = ({ type, props }, inElement) => {
  if (!isAndroid) {
    return !inElement && (props.accessible ?? CONTROLS.includes(type));
  }
  if (props.importantForAccessibility === 'no') return false;
  // TalkBack also stops at whatever is clickable, even inside another element.
  return props.accessible || props.focusable || CONTROLS.includes(type);
};

const faultsOf = (node, parent, inElement) => {
  const { props } = node;
  const isFlattened = () => !keepsItsChildren(node, parent);
  const isLive = ['polite', 'assertive'].includes(
    props.accessibilityLiveRegion,
  );
  return [
    isLive && isFlattened() && 'a live region on a view that Fabric drops',
    node.type !== 'RCTText' &&
      node.type !== 'RCTVirtualText' &&
      childrenOf(node).some((child) => typeof child === 'string') &&
      'text outside a Text, which a phone cannot draw',
    isAndroid &&
      props.accessibilityState?.busy &&
      'a busy state, which Android keeps as the name',
    isAndroid &&
      node.type === 'TextInput' &&
      props.numberOfLines !== 1 &&
      'a field that grows with each pasted line break',
    props['aria-live'] && 'aria-live, which only a View reads',
    props.onAccessibilityEscape &&
      isFlattened() &&
      'an escape handler on a view that Fabric drops',
    takesFocus(node, inElement) &&
      !nameOf(node) &&
      'an accessible element with no name',
  ].filter(Boolean);
};

const describe = ({ type, props }) =>
  [type, props.testID, props.role].filter(Boolean).join(' ');

const walk = (node, parent, inElement, near) => {
  if (typeof node === 'string' || isHidden(node)) return [];
  const inside = inElement || takesFocus(node, inElement);
  const landmark = node.props.testID ?? labelOf(node) ?? near;
  return [
    ...faultsOf(node, parent, inElement).map(
      (fault) => `${fault}: <${describe(node)}> "${nameOf(node)}" in ${near}`,
    ),
    ...childrenOf(node).flatMap((child) => walk(child, node, inside, landmark)),
  ];
};

/** Takes what the test renderer's `toJSON` returns. */
export const screenReaderFaults = (tree) =>
  [tree ?? []]
    .flat()
    .flatMap((node) => walk(node, undefined, false, 'the root'));
