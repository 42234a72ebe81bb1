import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

// Jest's own loader cannot run yoga-layout, which is an ES module that uses `import.meta`.
const requireInNode = process.getBuiltinModule('node:module').createRequire(__filename);
const yogaModule = requireInNode('yoga-layout/load');
const { Align, Edge, Errata, FlexDirection, Gutter, Justify, PositionType, Wrap } = yogaModule;
const yogaPromise = yogaModule.loadYoga();

/** A size that `onLayout` reports can resize a child, whose own `onLayout` then reports again. */
const LAYOUT_PASS_COUNT = 4;

const toPascalCase = name => name.replace(/(^|-)(\w)/g, (_, _dash, letter) => letter.toUpperCase());

const SIZE_KEYS = /^(flex|flexGrow|flexShrink|flexBasis|width|height|(min|max)(Width|Height))$/;
const ENUM_KEYS = {
  flexDirection: ['setFlexDirection', FlexDirection],
  flexWrap: ['setFlexWrap', Wrap],
  alignItems: ['setAlignItems', Align],
  alignSelf: ['setAlignSelf', Align],
  justifyContent: ['setJustifyContent', Justify],
  position: ['setPositionType', PositionType],
};

function applyStyleProperty(node, key, value) {
  const [, spacing, edge] = key.match(/^(margin|padding)(\w*)$/) ?? [];
  if (spacing) {
    node[`set${toPascalCase(spacing)}`](Edge[edge || 'All'], value);
  } else if (SIZE_KEYS.test(key)) {
    node[`set${toPascalCase(key)}`](value);
  } else if (key in ENUM_KEYS) {
    const [setter, values] = ENUM_KEYS[key];
    node[setter](values[toPascalCase(value)]);
  } else if (/^(left|top|right|bottom)$/.test(key)) {
    node.setPosition(Edge[toPascalCase(key)], value);
  } else if (/^(gap|rowGap|columnGap)$/.test(key)) {
    node.setGap({ gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column }[key], value);
  } else if (key === 'borderWidth') {
    node.setBorder(Edge.All, value);
  }
}

const fonts = new Map();

function loadFont(fontFamily) {
  if (!fonts.has(fontFamily)) {
    const file = path.join(__dirname, '../../assets/fonts', `${fontFamily}.ttf`);
    fonts.set(fontFamily, requireInNode('fontkit').openSync(file));
  }
  return fonts.get(fontFamily);
}

/** Breaks `text` at spaces, and returns the width of each line in the shipped font. */
function measureLines(text, style, maxWidth) {
  const { fontFamily, fontSize, letterSpacing = 0 } = style;
  if (!fontFamily.startsWith('Barlow')) {
    return [fontSize]; // An icon is one em wide.
  }
  const font = loadFont(fontFamily);
  const measure = line =>
    (font.layout(line, style.fontVariant ? ['tnum'] : []).advanceWidth * fontSize) /
      font.unitsPerEm +
    letterSpacing * line.length;
  const lines = [];
  for (const word of (style.textTransform === 'uppercase' ? text.toUpperCase() : text).split(' ')) {
    const fits = lines.length > 0 && measure(`${lines.at(-1)} ${word}`) <= maxWidth + 0.5;
    lines.push(fits ? `${lines.pop()} ${word}` : word);
  }
  return lines.map(measure);
}

function listHostChildren(element) {
  return element.children.flatMap(child =>
    typeof child === 'string' || typeof child.type === 'string' ? [child] : listHostChildren(child),
  );
}

function buildTree(createNode, element) {
  const node = createNode();
  const style = StyleSheet.flatten(element.props.style) ?? {};
  Object.entries(style).forEach(([key, value]) => applyStyleProperty(node, key, value));
  if (element.type === 'Text') {
    const text = listHostChildren(element).join('');
    node.setMeasureFunc(width => {
      const maxWidth = Number.isNaN(width) ? Infinity : width;
      const lines = measureLines(text, style, maxWidth);
      const lineCount = Math.min(lines.length, element.props.numberOfLines ?? Infinity);
      return {
        width: lines.length > 1 ? maxWidth : Math.min(maxWidth, lines[0]),
        height: lineCount * (style.lineHeight ?? 1.2 * style.fontSize),
      };
    });
    return { element, node, style, text, children: [] };
  }
  // What scrolls may overflow.
  const childElements = element.type === 'RCTScrollView' ? [] : listHostChildren(element);
  const children = childElements.map(child => buildTree(createNode, child));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, style, children };
}

function listBoxes({ element, node, style, text, children }, parent) {
  const { left, top, width, height } = node.getComputedLayout();
  const lines = text === undefined ? [] : measureLines(text, style, width);
  const box = {
    props: element.props,
    parent,
    text,
    mayOverflow: style.position === 'absolute' || style.marginHorizontal < 0,
    lineCount: lines.length,
    isTextCut: lines.length > element.props.numberOfLines || lines.some(line => line > width + 0.5),
    frame: { x: (parent?.frame.x ?? 0) + left, y: (parent?.frame.y ?? 0) + top, width, height },
  };
  return [box, ...children.flatMap(child => listBoxes(child, box))];
}

/**
 * Lays out the rendered view `testId` with Yoga, React Native's layout engine, in a window of
 * `width` by `height` less `verticalInsets`. Returns a box for it and for each descendant.
 */
export async function layOutWithYoga(testId, { width, height, verticalInsets = 0 }) {
  const yoga = await yogaPromise;
  const config = yoga.Config.create();
  // React Native keeps Yoga's historical deviations from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
  let boxes;
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    const tree = buildTree(() => yoga.Node.create(config), screen.getByTestId(testId));
    tree.node.calculateLayout(width, height - verticalInsets);
    boxes = listBoxes(tree, null);
    tree.node.freeRecursive();
    await act(async () =>
      boxes.forEach(({ props, frame }) => props.onLayout?.({ nativeEvent: { layout: frame } })),
    );
  }
  return boxes;
}

function overflowsParent({ frame, parent, mayOverflow }) {
  if (!parent || mayOverflow) {
    return false;
  }
  const { x, y, width, height } = parent.frame;
  const overflows = [
    x - frame.x,
    y - frame.y,
    frame.x + frame.width - (x + width),
    frame.y + frame.height - (y + height),
  ];
  return Math.max(...overflows) > 1;
}

/** Lists views that overflow their parent, cut text, and targets under 44 points. */
export function listLayoutFaults(boxes) {
  return boxes.flatMap(box => {
    const { props, text, frame } = box;
    const name = text ?? props['aria-label'] ?? props.testID ?? JSON.stringify(frame);
    return [
      overflowsParent(box) && `Overflow: ${name}`,
      box.isTextCut && `Cut text: ${name}`,
      props.role === 'button' &&
        Math.min(frame.width, frame.height) < 43.9 &&
        `Small target: ${name}`,
    ].filter(Boolean);
  });
}
