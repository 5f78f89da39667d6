import { memoizeByString } from '../../../utils/memoize';
import { paperColors, type PaperColor } from '../paperColors';
import { roundNumber } from './pdfSyntax';
import type { Line, TextBlock } from './typesetter';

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

/** Collects one page's content stream. `y` grows downwards, and text covers every shape. */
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

/** Returns a function that appends a colour operator to `operators` when the colour changes. */
function createColorSetter(operators: string[]): (color: PaperColor) => void {
  let currentColor: PaperColor | undefined;
  return (color) => {
    if (color !== currentColor) {
      currentColor = color;
      operators.push(formatFillColor(paperColors[color]));
    }
  };
}

/**
 * Appends a page's text to `operators`, as the inside of one text object. Only changes of
 * state are written, because compressing the stream is the slowest step without a JIT.
 */
function createTextWriter(operators: string[]): PageCanvas['drawText'] {
  const setColor = createColorSetter(operators);
  const current = { x: 0, baseline: 0, fontSize: 0, textState: '' };

  function formatMove(x: number, baseline: number, fontSize: number): string {
    if (baseline === current.baseline && fontSize === current.fontSize) {
      const distanceEm = roundNumber((x - current.x) / fontSize);
      current.x += distanceEm * fontSize;
      return `${distanceEm} 0 Td`;
    }
    Object.assign(current, { x, baseline, fontSize });
    return `${fontSize} 0 0 ${fontSize} ${formatPoint(x, baseline)} Tm`;
  }

  function formatGlyphs({ spans, actualText }: Line): string {
    let glyphs = '';
    for (const { textState, codes } of spans) {
      glyphs += `${textState === current.textState ? '' : textState}[(${codes})]TJ`;
      current.textState = textState;
    }
    return actualText === null
      ? glyphs
      : `/Span<</ActualText<feff${actualText}>>>BDC${glyphs} EMC`;
  }

  return ({ lines, fontSize, lineHeight, color }, x, y) => {
    let baseline = y + lineHeight * BASELINE_FRACTION;
    for (const line of lines) {
      setColor(color);
      operators.push(
        formatMove(x + line.offset, baseline, fontSize) + formatGlyphs(line)
      );
      baseline += lineHeight;
    }
  };
}

export function createPageCanvas(): PageCanvas {
  const shapeOperators: string[] = [];
  const textOperators: string[] = [];
  const setShapeColor = createColorSetter(shapeOperators);
  return {
    drawText: createTextWriter(textOperators),
    fillRectangle({ x, y, width, height }, color) {
      setShapeColor(color);
      shapeOperators.push(
        `${formatPoint(x, y + height)} ${roundNumber(width)} ${roundNumber(height)} re f`
      );
    },
    drawChartImage({ x, y, width, height }) {
      shapeOperators.push(
        `q ${roundNumber(width)} 0 0 ${roundNumber(height)} ${formatPoint(x, y + height)} cm /${CHART_RESOURCE_NAME} Do Q`
      );
    },
    getContent: () =>
      [...shapeOperators, 'BT', ...textOperators, 'ET'].join('\n'),
  };
}
