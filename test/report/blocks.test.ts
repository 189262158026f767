import { renderTableBlocks } from '@/report/blocks';

test.each([
  [0, []],
  [1, [1]],
  [9, [9]],
  [18, [8, 10]],
  [19, [8, 8, 3]],
])('%i rows in blocks of 8 are split into %j', (rowCount, expectedRowCounts) => {
  const rows = Array.from({ length: rowCount }, () => ({ cells: ['cell'] }));
  const blocks = renderTableBlocks([{ heading: 'Heading' }], rows, 8);
  expect(blocks.map((block) => String(block).match(/<td/g)?.length)).toEqual(expectedRowCounts);
});
