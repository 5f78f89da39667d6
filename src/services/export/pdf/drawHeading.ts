import { splitIntoChunks } from '../../../utils/collections';
import type { Figure, Statement } from '../statement';
import { drawChart } from './drawChart';
import {
  CONTENT_WIDTH,
  createBand,
  PAGE_MARGIN,
  type PageCanvas,
} from './pageCanvas';
import { textStyles } from './textStyles';
import type { TextBlock, TextStyle, Typesetter } from './typesetter';

const SECTION_GAP = 12;
const FIGURES_PER_ROW = 4;
const FIGURE_WIDTH = CONTENT_WIDTH / FIGURES_PER_ROW;
const FIGURE_PADDING = 10;

/** Returns the `y` below the row. Values share a baseline, however their labels wrap. */
async function drawFigureRow(
  page: PageCanvas,
  { prepareText }: Typesetter,
  { figures, isProminent }: { figures: Figure[]; isProminent: boolean },
  y: number
): Promise<number> {
  const width = FIGURE_WIDTH - 2 * FIGURE_PADDING;
  const valueStyle = isProminent ? textStyles.largeValue : textStyles.value;
  const cells: { label: TextBlock; value: TextBlock }[] = [];
  for (const { label, value, color = 'text' } of figures) {
    cells.push({
      label: await prepareText(label, textStyles.label, width),
      value: await prepareText(value, { ...valueStyle, color }, width),
    });
  }
  const labelTop = y + FIGURE_PADDING;
  const valueTop =
    labelTop + Math.max(...cells.map(({ label }) => label.height));
  const valueBottom =
    valueTop + Math.max(...cells.map(({ value }) => value.height));
  const bottom = valueBottom + (isProminent ? FIGURE_PADDING : 0);
  if (isProminent) {
    page.fillRectangle(createBand(y, bottom - y), 'panel');
  }
  cells.forEach(({ label, value }, index) => {
    const x = PAGE_MARGIN + index * FIGURE_WIDTH + FIGURE_PADDING;
    page.drawText(label, x, labelTop);
    page.drawText(value, x, valueTop);
  });
  return bottom;
}

/** Draws everything above the table and returns the `y` at which the table starts. */
export async function drawHeading(
  page: PageCanvas,
  typesetter: Typesetter,
  statement: Statement
): Promise<number> {
  let y = PAGE_MARGIN;
  async function drawParagraph(text: string, style: TextStyle): Promise<void> {
    const block = await typesetter.prepareText(text, style, CONTENT_WIDTH);
    page.drawText(block, PAGE_MARGIN, y);
    y += block.height;
  }

  await drawParagraph(statement.shopName, textStyles.shopName);
  await drawParagraph(statement.title, textStyles.title);
  await drawParagraph(statement.period, textStyles.paragraph);
  y += SECTION_GAP;
  for (const [index, group] of statement.figureGroups.entries()) {
    for (const figures of splitIntoChunks(group, FIGURES_PER_ROW)) {
      const isProminent = index === 0;
      y = await drawFigureRow(page, typesetter, { figures, isProminent }, y);
    }
  }
  y += SECTION_GAP;
  if (statement.remark) {
    await drawParagraph(statement.remark, textStyles.title);
    y += SECTION_GAP;
  }
  if (statement.chart) {
    await drawParagraph(statement.chart.title, textStyles.value);
    y = (await drawChart(page, typesetter, statement.chart, y)) + SECTION_GAP;
  }
  if (statement.table.rows.length === 0) {
    await drawParagraph(statement.emptyMessage, textStyles.paragraph);
  }
  return y;
}
