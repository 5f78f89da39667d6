import { memoizeByString } from '../../../utils/memoize';
import { paperColors, type PaperColor } from '../paperColors';
import { roundNumber } from './pdfSyntax';
import type { TextBlock } from './typesetter';

// A4, in points.
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
export const PAGE_MARGIN = 36;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
/** Content ends here. The footer is below it. */
export const CONTENT_BOTTOM = PAGE_HEIGHT - 48;
/** The chart image's key in a page's resources. */
export const CHART_RESOURCE_NAME = 'Chart';

const BASELINE_FRACTION = 0.74;

/** In points from the page's top left corner. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Collects one page's content stream. `y` grows downwards. */
export interface PageCanvas {
  drawText(block: TextBlock, x: number, y: number): void;
  fillRectangle(rectangle: Rectangle, color: PaperColor): void;
  drawChartImage(rectangle: Rectangle): void;
  getContent(): string;
}

const formatFillColor = memoizeByString((hexColor) => {
  const channels = [1, 3, 5].map((index) =>
    roundNumber(parseInt(hexColor.slice(index, index + 2), 16) / 255)
  );
  return `${channels.join(' ')} rg`;
});

function formatPoint(x: number, y: number): string {
  return `${roundNumber(x)} ${roundNumber(PAGE_HEIGHT - y)}`;
}

/** Returns a rectangle that spans the content's width. */
export function createBand(y: number, height: number): Rectangle {
  return { x: PAGE_MARGIN, y, width: CONTENT_WIDTH, height };
}

export function createPageCanvas(): PageCanvas {
  const operators: string[] = [];
  let fillColor: PaperColor | undefined;

  function setFillColor(color: PaperColor): void {
    if (color !== fillColor) {
      fillColor = color;
      operators.push(formatFillColor(paperColors[color]));
    }
  }

  return {
    drawText({ lines, fontSize, lineHeight, color }, x, y) {
      let baseline = y + lineHeight * BASELINE_FRACTION;
      for (const line of lines) {
        setFillColor(color);
        const text = `BT ${fontSize} 0 0 ${fontSize} ${formatPoint(x + line.offset, baseline)} Tm${line.operators} ET`;
        operators.push(
          line.actualText === null
            ? text
            : `/Span<</ActualText<feff${line.actualText}>>>BDC ${text} EMC`
        );
        baseline += lineHeight;
      }
    },
    fillRectangle({ x, y, width, height }, color) {
      setFillColor(color);
      operators.push(
        `${formatPoint(x, y + height)} ${roundNumber(width)} ${roundNumber(height)} re f`
      );
    },
    drawChartImage({ x, y, width, height }) {
      operators.push(
        `q ${roundNumber(width)} 0 0 ${roundNumber(height)} ${formatPoint(x, y + height)} cm /${CHART_RESOURCE_NAME} Do Q`
      );
    },
    getContent: () => operators.join('\n'),
  };
}
