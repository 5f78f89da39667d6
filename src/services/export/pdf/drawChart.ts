import { formatAmount } from '../../../utils/money';
import type { CapturedChart } from '../statement';
import { CONTENT_WIDTH, PAGE_MARGIN, type PageCanvas } from './pageCanvas';
import { textStyles } from './textStyles';
import type { TextStyle, Typesetter } from './typesetter';

const AXIS_WIDTH = 48;
const LABEL_GAP = 3;
const PLOT_HEIGHT = 95;
/** Room for the amount above a bar of full height. */
const HEADROOM = 18;

/** Draws the captured plot with its axes and amounts, and returns the `y` below them. */
export async function drawChart(
  page: PageCanvas,
  { prepareText }: Typesetter,
  { bars, ticks }: CapturedChart,
  top: number
): Promise<number> {
  const plot = {
    x: PAGE_MARGIN + AXIS_WIDTH,
    y: top + HEADROOM,
    width: CONTENT_WIDTH - AXIS_WIDTH,
    height: PLOT_HEIGHT,
  };
  const getY = (fraction: number) => plot.y + (1 - fraction) * plot.height;
  page.drawChartImage(plot);

  for (const tick of ticks) {
    const label = await prepareText(
      tick.label,
      { ...textStyles.note, alignment: 'right' },
      AXIS_WIDTH - LABEL_GAP
    );
    page.drawText(label, PAGE_MARGIN, getY(tick.fraction) - label.height / 2);
  }

  const slotWidth = plot.width / bars.length;
  const labelTop = getY(0) + LABEL_GAP;
  let bottom = labelTop;
  for (const [index, bar] of bars.entries()) {
    const x = plot.x + index * slotWidth;
    const style: TextStyle = {
      ...(bar.isSelected ? textStyles.strongCell : textStyles.label),
      alignment: 'center',
    };
    const amount = await prepareText(
      formatAmount(bar.amountPaise),
      style,
      slotWidth
    );
    const y = getY(bar.fraction) - amount.height - LABEL_GAP;
    // Clears any grid line that would strike the amount through.
    const inset = amount.lines[0]?.offset ?? 0;
    page.fillRectangle(
      { x: x + inset, y, width: slotWidth - 2 * inset, height: amount.height },
      'paper'
    );
    page.drawText(amount, x, y);
    const label = await prepareText(bar.axisLabels.join(' '), style, slotWidth);
    page.drawText(label, x, labelTop);
    bottom = Math.max(bottom, labelTop + label.height);
  }
  return bottom;
}
