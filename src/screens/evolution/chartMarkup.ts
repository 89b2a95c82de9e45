import { CHART_PAINT } from '../../components/evolution/chartAppearance';
import type { ChartLayout } from '../../domain/chartLayout';
import { html, type Html } from '../../helpers/html';

/** `{ strokeWidth: 2 }` gives `stroke-width="2"`. */
function renderAttributes(props: Record<string, string | number>): Html[] {
  return Object.entries(props).map(([name, value]) => {
    const attributeName = name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    return html` ${attributeName}="${value}"`;
  });
}

/** The chart as inline SVG, for a printed document. */
export function renderChartMarkup(layout: ChartLayout): Html {
  const { width, height, fontSize, paths, labels, points } = layout;
  return html`<svg viewBox="0 0 ${width} ${height}" font-size="${fontSize}">
    ${(['grid', 'area', 'planMarkers', 'line'] as const).map(
      name => html`<path d="${paths[name]}" ${renderAttributes(CHART_PAINT[name])} />`,
    )}
    ${labels.map(
      ({ text, x, y, anchor }) =>
        html`<text ${renderAttributes({ x, y, textAnchor: anchor, ...CHART_PAINT.label })}
          >${text}</text
        >`,
    )}
    ${points.map(
      ({ x, y }) => html`<circle ${renderAttributes({ cx: x, cy: y, ...CHART_PAINT.point })} />`,
    )}
  </svg>`;
}
