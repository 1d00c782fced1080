import Papa from 'papaparse';
import type { Heater } from '../heater';
import { withAssessment, type AssessedHeater } from '../rules/assess';
import { inQueueOrder } from '../rules/queue';
import { BAND_NAMES } from '../rules/score';
import { INVISIBLE } from '../text';

const COLUMNS: Record<string, (row: AssessedHeater) => string | number> = {
  label: ({ heater }) => heater.label,
  location: ({ heater }) => heater.locationNote,
  check_date_note: ({ heater }) => heater.checkDateNote,
  clarity_level: ({ heater }) => heater.clarityLevel,
  clarity_note: ({ heater }) => heater.clarityNote,
  valve_hose_action: ({ heater }) => heater.valveHoseAction,
  follow_up: ({ heater }) => heater.followUpNote,
  priority: ({ heater }) => heater.priority,
  // A bare number, because a spreadsheet reads "3/5" as a date.
  readiness: ({ assessment }) => assessment.readiness,
  status: ({ heater }) => heater.status,
  sediment_score: ({ assessment }) => assessment.score,
  sediment_band: ({ assessment }) => BAND_NAMES[assessment.band],
  plan_action: ({ assessment }) => assessment.nextAction,
};

// Papa's own pattern misses cells that span lines, and signs that follow white space.
const COULD_RUN = new RegExp(`^(?:[\\t\\r\\n]|[\\s${INVISIBLE}]*[-=+@＝＋－＠])`, 'u');

// Spreadsheets in some countries split on these too, which would expose a formula in mid-cell.
const hasOtherSeparator = (cell: unknown): boolean => /[;\t]/.test(String(cell));

export function csvOf(rows: readonly AssessedHeater[]): string {
  const cells = Object.values(COLUMNS);
  return Papa.unparse([Object.keys(COLUMNS), ...rows.map((row) => cells.map((of) => of(row)))], {
    newline: '\r\n',
    escapeFormulae: COULD_RUN,
    quotes: hasOtherSeparator,
  });
}

export function toCsv(heaters: readonly Heater[]): string {
  return csvOf(inQueueOrder(heaters.map(withAssessment)));
}
