import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Column, PdfFact, Table } from './blocks';
import {
  COLOURS,
  drawRule,
  LEFT,
  makeRoom,
  setType,
  WIDTH,
  type Pdf,
  type TypeStyle,
} from './style';

const PADDING = 6;

type Cell = Omit<Column, 'title'> & { text: string; style: TypeStyle };

/** Measures a row, so that the caller can turn the page before drawing it. */
function layOutRow(pdf: Pdf, cells: Cell[], inset: number) {
  const unit = WIDTH / cells.reduce((sum, cell) => sum + cell.share, 0);
  const boxOf = ({ share, align }: Cell) => ({
    width: share * unit - 2 * inset,
    align,
  });
  const heights = cells.map(cell =>
    setType(pdf, cell.style).heightOfString(cell.text, boxOf(cell)),
  );
  const height = Math.max(...heights) + 2 * PADDING;

  function draw() {
    const top = pdf.y;
    let left = LEFT + inset;
    for (const cell of cells) {
      setType(pdf, cell.style).text(
        cell.text,
        left,
        top + PADDING,
        boxOf(cell),
      );
      left += cell.share * unit;
    }
    pdf.y = top + height;
    drawRule(pdf, pdf.y);
  }
  return { height, draw };
}

export function drawFacts(pdf: Pdf, facts: PdfFact[]) {
  for (const { label, value, strong } of facts) {
    // A label with a second line, such as an F24 row's, stands beside a bare amount.
    const share = label.includes('\n') ? 15 : 2;
    const cells: Cell[] = [
      { text: label, share, style: strong ? 'strong' : 'label' },
      {
        text: value,
        share: 3,
        style: strong ? 'strong' : 'value',
        align: 'right',
      },
    ];
    const row = layOutRow(pdf, cells, 0);
    makeRoom(pdf, row.height);
    row.draw();
  }
}

export async function drawTable(pdf: Pdf, { columns, rows }: Table) {
  const rowOf = (texts: string[], style: TypeStyle) =>
    layOutRow(
      pdf,
      columns.map((column, index) => ({
        ...column,
        style,
        text: texts[index] ?? '',
      })),
      PADDING,
    );
  const header = rowOf(
    columns.map(column => column.title),
    'columnTitle',
  );
  const drawHeader = () => {
    pdf.rect(LEFT, pdf.y, WIDTH, header.height).fill(COLOURS.tint);
    header.draw();
  };

  makeRoom(pdf, 3 * header.height);
  drawHeader();
  for (const texts of rows) {
    const row = rowOf(texts, 'cell');
    if (makeRoom(pdf, row.height)) {
      drawHeader();
      await letOthersRun();
    }
    row.draw();
  }
}
