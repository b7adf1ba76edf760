import { Align, Edge, FlexDirection, Gutter, Justify, Overflow, PositionType, Wrap, type Node } from 'yoga-layout';

type StyleSetter = (node: Node, value: string) => void;

const ALIGNMENTS: Record<string, Align> = {
  auto: Align.Auto,
  normal: Align.Stretch,
  stretch: Align.Stretch,
};

const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };

function parseLength(value: string): number | `${number}%` | undefined {
  if (value.endsWith('px') || value === '0%') return parseFloat(value);
  return value.endsWith('%') ? `${parseFloat(value)}%` : undefined;
}

function createEdgeSetters([name, edge]: [string, Edge]): [string, StyleSetter][] {
  return [
    [name, (node, value) => node.setPosition(edge, parseLength(value))],
    [`margin-${name}`, (node, value) => node.setMargin(edge, parseLength(value) ?? 'auto')],
    [`padding-${name}`, (node, value) => node.setPadding(edge, parseLength(value))],
    [`border-${name}`, (node, value) => node.setBorder(edge, value.includes('none') ? 0 : parseFloat(value))],
  ];
}

/** Applies each CSS property that can change a view's size. Alignments that only move a view are not distinguished. */
export const STYLE_SETTERS: Record<string, StyleSetter> = {
  ...Object.fromEntries(Object.entries(EDGES).flatMap(createEdgeSetters)),
  position: (node, value) => node.setPositionType(value === 'absolute' ? PositionType.Absolute : PositionType.Relative),
  'overflow-y': (node, value) => node.setOverflow(value === 'auto' ? Overflow.Scroll : Overflow.Visible),
  'flex-direction': (node, value) =>
    node.setFlexDirection(value.startsWith('row') ? FlexDirection.Row : FlexDirection.Column),
  'flex-wrap': (node, value) => node.setFlexWrap(value === 'wrap' ? Wrap.Wrap : Wrap.NoWrap),
  'flex-basis': (node, value) => node.setFlexBasis(parseLength(value) ?? 'auto'),
  'flex-grow': (node, value) => node.setFlexGrow(Number(value)),
  'flex-shrink': (node, value) => node.setFlexShrink(Number(value)),
  'align-items': (node, value) => node.setAlignItems(ALIGNMENTS[value] ?? Align.FlexStart),
  'align-self': (node, value) => node.setAlignSelf(ALIGNMENTS[value] ?? Align.FlexStart),
  'justify-content': (node, value) =>
    node.setJustifyContent(value === 'space-between' ? Justify.SpaceBetween : Justify.FlexStart),
  'column-gap': (node, value) => node.setGap(Gutter.Column, parseLength(value)),
  'row-gap': (node, value) => node.setGap(Gutter.Row, parseLength(value)),
  'aspect-ratio': (node, value) => {
    const [width = NaN, height = NaN] = value.split('/').map(Number);
    node.setAspectRatio(width / height);
  },
  width: (node, value) => node.setWidth(parseLength(value)),
  height: (node, value) => node.setHeight(parseLength(value)),
  'min-width': (node, value) => node.setMinWidth(parseLength(value) || undefined),
  'min-height': (node, value) => node.setMinHeight(parseLength(value) || undefined),
  'max-width': (node, value) => node.setMaxWidth(parseLength(value)),
  'max-height': (node, value) => node.setMaxHeight(parseLength(value)),
};
