import * as fc from 'fast-check';
import { bareHeater, completeHeater, queueHeaters, ticks } from '../../../tests/support/heaters';
import { exportFile, packetOf } from '.';
import { NO_ADVICE } from '../notebook';
import { withAssessment } from '../rules/assess';
import { inQueueOrder } from '../rules/queue';

const packet = (heaters, title = '') =>
  packetOf(inQueueOrder(heaters.map(withAssessment)), { title, day: '2027-01-06' });

test('a packet gives every field, the reasons, the unticked items and the findings', () => {
  const heater = completeHeater({
    locationNote: '',
    clarityNote: 'Sandy\nall through',
    clarityLevel: 'gritty',
    valveHoseAction: 'Drain valve still drips',
    followUpNote: '',
    priority: 'high',
    checklist: ticks(3),
    status: 'planned',
  });
  expect(packet([heater], ' Autumn\nround ')).toBe(`Autumn round
Created 2027-01-06 · 1 heater

Flush soon: 1
Watch sediment: 0
Routine check: 0

1. Basement
Sediment score: 10 of 12
Sediment band: Flush soon
Plan action: Finish flush checklist (3/5), then flush
Why: Gritty · High priority · checklist 3/5 · not yet flushed · 1 missing detail
Location note: (not recorded)
Check date note: 2026-03-01
Clarity level: Gritty
Flush clarity note: Sandy
    all through
Valve or hose action: Drain valve still drips
Follow-up note: (not recorded)
Priority: High
Status: Planned
Readiness checklist: 3 of 5 recorded. Not ticked: drain valve and area protection.
Open findings:
  - Adds to score (Location note): Nothing says where the heater is.
  - Worth a look (Follow-up note): The valve or hose note says “drips” and there is no follow-up.

${NO_ADVICE}`);
});

test('blocks are in queue order with Filed last, under the default title', () => {
  const urgentButFiled = completeHeater({ label: 'Urgent', priority: 'high', status: 'filed' });
  const text = packet([urgentButFiled, ...queueHeaters()], ' ');
  expect(text).toMatch(/^Seasonal flush packet\n/);
  expect(text.match(/(?<=^\d\. ).+/gm)).toEqual(['Ten', 'Six', 'Three', 'Urgent', 'Done']);
});

test('a heater with only a label says where its score comes from', () => {
  expect(packet([bareHeater()])).toContain('score comes mostly from missing details');
});

test('a file name is safe whatever the title', () => {
  const title = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 60 }));
  fc.assert(
    fc.property(title, (typed) => {
      expect(exportFile(typed, '2027-01-06', 'txt', '').name).toMatch(
        /^[a-z0-9][a-z0-9-]{0,60}2027-01-06\.txt$/,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
