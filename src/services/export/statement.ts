import type { BarChart } from '../reports/barChart';
import type { PaperColor } from './paperColors';

/** A labelled value above the table. */
export interface Figure {
  label: string;
  value: string;
  color?: PaperColor;
}

export interface Column {
  title: string;
  /** In points. The one column without a width takes the remaining space. */
  width?: number;
  isNumeric?: boolean;
}

export interface TableRow {
  cells: string[];
  /** Printed under the text of the column that has no `width`. */
  note?: string | null;
  isEmphasized?: boolean;
}

export interface Table {
  columns: Column[];
  rows: TableRow[];
}

/** A chart with its bars and grid captured as an image. The labels are printed as text. */
export interface CapturedChart extends BarChart {
  jpegBase64: string;
}

/** The content of a PDF, translated and formatted. */
export interface Statement {
  shopName: string;
  title: string;
  period: string;
  /** Each group is one band of figures. The first is the most prominent. */
  figureGroups: Figure[][];
  remark?: string;
  chart?: CapturedChart;
  table: Table;
  /** Replaces a table that has no rows. */
  emptyMessage: string;
  footer: string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}
