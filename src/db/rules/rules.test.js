import * as fc from 'fast-check';
import { bareHeater, completeHeater, ticks } from '../../../tests/support/heaters';
import { readNotes, scoreNotes } from '../../../tests/support/labelled-notes';
import { assess, planQueue } from '.';

const EMPTIED = {
  checkDateNote: '',
  locationNote: ' ',
  clarityNote: '\u200b',
  valveHoseAction: '',
  followUpNote: '',
};

test('every combination scores by the formula', () => {
  for (const [priority, p] of Object.entries({ low: 0, medium: 1, high: 3 }))
    for (const [clarityLevel, c] of Object.entries({ clear: 0, unknown: 1, cloudy: 2, gritty: 3 }))
      for (const [status, s] of Object.entries({ draft: 1, planned: 1, flushed: 0, filed: 0 }))
        for (const [ticked, r] of [2, 2, 2, 1, 1, 0].entries())
          for (let mask = 0; mask < 64; mask++) {
            const empty = Object.fromEntries(
              Object.entries(EMPTIED).filter((_, bit) => mask & (1 << bit)),
            );
            const fields = { ...(mask & 32 && { valveHoseAction: 'done' }), ...empty };
            const gaps =
              Object.keys(fields).filter((key) => key !== 'followUpNote' || status === 'flushed')
                .length +
              (clarityLevel === 'unknown');
            const heater = completeHeater({
              priority,
              clarityLevel,
              status,
              checklist: ticks(ticked),
              ...fields,
            });
            expect(assess(heater).score).toBe(1 + p + c + [0, 1, 1, 2][Math.min(gaps, 3)] + r + s);
          }
});

test('the queue sorts as people do, whatever the order of its input', () => {
  const labels = ['Élan', 'Unit 1', 'unit  2', 'Unit 10'];
  const heaters = labels.map((label) => bareHeater({ label }));
  fc.assert(
    fc.property(fc.shuffledSubarray(heaters, { minLength: 4 }), (shuffled) => {
      expect(planQueue(shuffled).map(({ heater }) => heater.label)).toEqual(labels);
    }),
    { seed: 1 },
  );
});

test('the wording gap is right on every starter note', () => {
  for (const { field, text, namesValveOrHose } of readNotes('starter')) {
    if (field !== 'valveHoseAction') continue;
    expect([text, assess(completeHeater({ [field]: text })).gaps.length === 0]).toEqual([
      text,
      namesValveOrHose,
    ]);
  }
});

test.each(['starter', 'set-1', 'set-2', 'set-3'])('hints stay accurate on %s', (set) => {
  const { precision, recall } = scoreNotes(readNotes(set));
  expect(precision).toBeGreaterThan(0.97);
  expect(recall).toBeGreaterThan(0.85);
});
