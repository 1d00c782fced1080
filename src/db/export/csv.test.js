import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { bareHeater } from '../../../tests/support/heaters';
import { toCsv } from '.';

test('another parser reads back 13 cells, unchanged but for the guard, and none would run', () => {
  const note = fc.string({ unit: fc.constantFrom(...'=+-@＝ \t\r\n",;aé') });
  fc.assert(
    fc.property(note, (clarityNote) => {
      const records = parse(toCsv([bareHeater({ clarityNote })]), { record_delimiter: '\r\n' });
      expect(records.map((record) => record.length)).toEqual([13, 13]);
      expect([clarityNote, `'${clarityNote}`]).toContain(records[1][4]);
      expect(records[1][4]).not.toMatch(/^\s*[-=+@＝]/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
