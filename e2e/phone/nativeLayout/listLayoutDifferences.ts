import type { Page } from '@playwright/test';
import Yoga, { Edge, Errata, MeasureMode, type Node } from 'yoga-layout';
import { readViewTrees, type ViewNode } from './readViewTrees';
import { STYLE_SETTERS } from './yogaStyles';

const TOLERANCE_POINTS = 4;

// React Native enables all of Yoga's deviations from the CSS specification.
const config = Yoga.Config.create();
config.setErrata(Errata.All);

function createYogaNode({ style, height, unwrappedWidth, children }: ViewNode): Node {
  const node = Yoga.Node.create(config);
  for (const [name, value] of Object.entries(style)) STYLE_SETTERS[name]?.(node, value);
  children.forEach((child, index) => node.insertChild(createYogaNode(child), index));
  if (unwrappedWidth !== null) {
    // A text keeps its height from the browser. If it would wrap differently, its width differs too.
    const contentHeight = height - node.getPadding(Edge.Top).value - node.getPadding(Edge.Bottom).value;
    node.setMeasureFunc((maxWidth, widthMode) => ({
      width: widthMode === MeasureMode.Undefined ? unwrappedWidth : Math.min(maxWidth, unwrappedWidth),
      height: contentHeight,
    }));
  }
  return node;
}

function compareSizes(view: ViewNode, node: Node): string[] {
  const { width, height } = node.getComputedLayout();
  const childDifferences = view.children.flatMap((child, index) => compareSizes(child, node.getChild(index)));
  if (Math.max(Math.abs(width - view.width), Math.abs(height - view.height)) <= TOLERANCE_POINTS)
    return childDifferences;
  return [`"${view.text}": ${view.width} x ${view.height} in CSS, ${width} x ${height} in Yoga`, ...childDifferences];
}

/** Lays the preview's views out with Yoga, as a phone does, and lists those whose size differs from the browser's. */
export async function listLayoutDifferences(page: Page): Promise<string[]> {
  const viewTrees = await page.evaluate(readViewTrees, Object.keys(STYLE_SETTERS));
  return viewTrees.flatMap((view) => {
    const node = createYogaNode(view);
    node.calculateLayout(view.width, view.height);
    const differences = compareSizes(view, node);
    node.freeRecursive();
    return differences;
  });
}
