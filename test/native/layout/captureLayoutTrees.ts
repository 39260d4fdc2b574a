import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

const TEXT_TYPES = ['Text', 'TextInput'];

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

function getFontScale({ allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  return allowFontScaling ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier) : 1;
}

function hasScreen(element) {
  return element.type === 'RNSScreen' || (element.children ?? []).some(hasScreen);
}

function isInactiveScreen(element) {
  return element.props['aria-hidden'] && (element.props.style?.flex === 1 || hasScreen(element));
}

function createNode(style, children) {
  return { type: 'View', style, text: '', children };
}

/** Restores the styles that React Native's `ScrollView` adds and its Jest mock omits. */
function wrapScrollContent(node, { horizontal, contentContainerStyle }) {
  const flexDirection = horizontal ? 'row' : 'column';
  const contentStyle = { flexDirection, ...StyleSheet.flatten(contentContainerStyle) };
  return {
    ...node,
    scrollAxis: horizontal ? 'x' : 'y',
    style: { flexGrow: 1, flexShrink: 1, flexDirection, overflow: 'scroll', ...node.style },
    children: [createNode(contentStyle, node.children.at(-1).children)],
  };
}

/** Returns the visible screen and each open modal as serialisable trees that fill the window. */
export function captureLayoutTrees() {
  const modalTrees = [];

  function convertElement(element) {
    const { type, props } = element;
    if (isInactiveScreen(element)) {
      return [];
    }
    const isLeaf = TEXT_TYPES.includes(type) || type === 'RNSVGSvgView';
    const children = isLeaf ? [] : (element.children ?? []).flatMap(convertElement);
    if (type === 'Modal') {
      modalTrees.push(createNode({}, children));
      return [];
    }
    const node = {
      type,
      style: StyleSheet.flatten(props.style) ?? {},
      text: isLeaf ? getText(element) || (props.value ?? '') : getText(element).slice(0, 40),
      fontScale: getFontScale(props),
      isText: TEXT_TYPES.includes(type),
      isControl: type === 'TextInput' || (props.accessible && props.onClick !== undefined),
      children,
    };
    return [type === 'RCTScrollView' ? wrapScrollContent(node, props) : node];
  }

  const screenTree = createNode({}, [screen.toJSON()].flat().flatMap(convertElement));
  return [screenTree, ...modalTrees];
}
