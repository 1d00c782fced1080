import * as fc from 'fast-check';
import { bareHeater } from '../../../tests/support/heaters';
import { foundHints, noteSets, readNotes } from '../../../tests/support/labelled-notes';
import { TEXT_LIMITS } from '../heater';
import { hintFindings } from './hint-findings';

const notes = noteSets().flatMap(readNotes);

test('no text throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 280 }), (text) => {
      expect(() =>
        hintFindings(bareHeater({ valveHoseAction: text, clarityNote: text })),
      ).not.toThrow();
    }),
    { seed: 1 },
  );
});

test('case, spacing and the style of apostrophe change no hint', () => {
  for (const { field, text } of notes) {
    const retyped = text.toUpperCase().replaceAll(' ', ' \n ').replaceAll("'", '’');
    expect([text, foundHints({ field, text: retyped })]).toEqual([
      text,
      foundHints({ field, text }),
    ]);
  }
});

test('a fix clears its finding and keeps the note within its limit', () => {
  for (const { field, text } of notes) {
    const heater = bareHeater({ [field]: text });
    for (const { id, fix } of hintFindings(heater).filter((finding) => finding.fix.change)) {
      const fixed = { ...heater, ...fix.change('2027-01-06') };
      expect([text, hintFindings(fixed).some((finding) => finding.id === id)]).toEqual([
        text,
        false,
      ]);
      expect(fixed[field].length).toBeLessThanOrEqual(TEXT_LIMITS[field]);
    }
  }
});
