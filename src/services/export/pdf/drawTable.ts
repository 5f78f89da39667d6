import { findMaximum, splitIntoChunks } from '../../../utils/collections';
import { memoizeByString } from '../../../utils/memoize';
import type { ExportJob } from '../exportJob';
import type { Column, Table, TableRow } from '../statement';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  createBand,
  createPageCanvas,
  PAGE_MARGIN,
  type PageCanvas,
} from './pageCanvas';
import { textStyles } from './textStyles';
import type { TextBlock, TextStyle, Typesetter } from './typesetter';

const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 3;
const RULE_THICKNESS = 0.5;
const FONT_SCAN_ROW_COUNT = 100;

interface PlacedText {
  block: TextBlock;
  x: number;
  /** Distance from the row's top. */
  top: number;
}

interface RowLayout {
  texts: PlacedText[];
  height: number;
  isShaded: boolean;
}

function createColumnLayouts(columns: Column[], { layOutText }: Typesetter) {
  const remainingWidth = columns.reduce(
    (rest, column) => rest - (column.width ?? 0),
    CONTENT_WIDTH
  );
  let right = PAGE_MARGIN;
  return columns.map((column) => {
    const width = column.width ?? remainingWidth;
    const alignment = column.isNumeric ? 'right' : 'left';
    // Dates, times, names and amounts repeat down a column.
    const cacheLayouts = (baseStyle: TextStyle) => {
      const style: TextStyle = { ...baseStyle, alignment };
      return memoizeByString((text) =>
        layOutText(text, style, width - 2 * CELL_PADDING_X)
      );
    };
    right += width;
    return {
      x: right - width + CELL_PADDING_X,
      holdsNotes: column.width === undefined,
      layOutCell: cacheLayouts(textStyles.cell),
      layOutStrongCell: cacheLayouts(textStyles.strongCell),
      layOutNote: cacheLayouts(textStyles.note),
    };
  });
}

function layOutRow(
  { cells, note, isEmphasized = false }: TableRow,
  columns: ReturnType<typeof createColumnLayouts>
): RowLayout {
  const texts: PlacedText[] = [];
  columns.forEach((column, index) => {
    const layOut = isEmphasized ? column.layOutStrongCell : column.layOutCell;
    const block = layOut(cells[index] ?? '');
    texts.push({ block, x: column.x, top: CELL_PADDING_Y });
    if (note && column.holdsNotes) {
      texts.push({
        block: column.layOutNote(note),
        x: column.x,
        top: CELL_PADDING_Y + block.height,
      });
    }
  });
  const bottom = findMaximum(texts, ({ block, top }) => top + block.height);
  return { texts, height: bottom + CELL_PADDING_Y, isShaded: isEmphasized };
}

/** Returns the `y` below the row. */
function drawRow(page: PageCanvas, row: RowLayout, y: number): number {
  const bottom = y + row.height;
  if (row.isShaded) {
    page.fillRectangle(createBand(y, row.height), 'panel');
  }
  for (const { block, x, top } of row.texts) {
    page.drawText(block, x, y + top);
  }
  page.fillRectangle(
    createBand(bottom - RULE_THICKNESS, RULE_THICKNESS),
    'rule'
  );
  return bottom;
}

function joinRowText(rows: readonly TableRow[]): string {
  return rows.map(({ cells, note }) => cells.join('') + (note ?? '')).join('');
}

/** Draws `table` from `start` on, repeating its column heads, and returns every page it is on. */
export async function drawTable(
  start: { page: PageCanvas; y: number },
  typesetter: Typesetter,
  table: Table,
  job: ExportJob
): Promise<PageCanvas[]> {
  let { page, y } = start;
  const pages = [page];
  if (table.rows.length === 0) {
    return pages;
  }
  const columns = createColumnLayouts(table.columns, typesetter);
  const titles = {
    cells: table.columns.map((column) => column.title),
    isEmphasized: true,
  };
  await typesetter.loadFonts(
    joinRowText([titles, ...table.rows.filter((row) => row.isEmphasized)]),
    'bold'
  );
  const head = layOutRow(titles, columns);
  y = drawRow(page, head, y);

  let drawnCount = 0;
  for (const rows of splitIntoChunks(table.rows, FONT_SCAN_ROW_COUNT)) {
    await typesetter.loadFonts(joinRowText(rows), 'regular');
    for (const row of rows) {
      await job.advanceTo(drawnCount++ / table.rows.length);
      const layout = layOutRow(row, columns);
      if (y + layout.height > CONTENT_BOTTOM) {
        page = createPageCanvas();
        pages.push(page);
        y = drawRow(page, head, PAGE_MARGIN);
      }
      y = drawRow(page, layout, y);
    }
  }
  return pages;
}
