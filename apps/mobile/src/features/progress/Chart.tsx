import SvgChart, { type SVGVNode } from '@wuba/react-native-echarts/svgChart';
import type { EChartsOption } from 'echarts';
import * as echarts from 'echarts/core';
// Metro bundles all of 'echarts/charts', so each chart type registers itself from its own module.
import 'echarts/lib/chart/line';
import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/gridSimple';
import { SVGRenderer } from 'echarts/renderers';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type SVGPainter from 'zrender/lib/svg/Painter';
import { CHART_FONT } from './axisLabelStyle';

echarts.use(SVGRenderer);

let renderCount = 0;

/** react-native-svg takes no CSS text as `style`, and on Android it throws for echarts' `pointer-events="visible"`. */
const UNSUPPORTED_ATTRIBUTES = ['style', 'xml:space', 'pointer-events'];

function convertToNativeNode(node: SVGVNode): SVGVNode {
  const attributes = Object.entries(node.attrs).filter(([name]) => !UNSUPPORTED_ATTRIBUTES.includes(name));
  return {
    ...node,
    attrs: { ...Object.fromEntries(attributes), ...(node.tag === 'text' && CHART_FONT) },
    children: node.children?.map(convertToNativeNode),
  };
}

/** Lays the chart out with echarts' DOM-free renderer and draws the result with react-native-svg. */
function renderChart(option: EChartsOption, width: number, height: number): ReactNode {
  const chart = echarts.init(null, null, { renderer: 'svg', ssr: true, width, height });
  chart.setOption({ ...option, animation: false });
  const node = (chart.getZr().painter as unknown as SVGPainter).renderToVNode({ useViewBox: true }) as SVGVNode;
  chart.dispose();

  // SvgChart reads `node` only when it mounts, so each new node needs a new key.
  renderCount += 1;
  return <SvgChart key={renderCount} node={convertToNativeNode(node)} handleGesture={false} />;
}

interface ChartProps {
  /** Must be memoized: a new function lays the chart out again. */
  createOption: (width: number) => EChartsOption;
  height: number;
  /** The chart's content as text, for screen readers. */
  summary: string;
}

export function Chart({ createOption, height, summary }: ChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () => width > 0 && renderChart(createOption(width), width, height),
    [createOption, width, height],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {chart}
    </View>
  );
}
