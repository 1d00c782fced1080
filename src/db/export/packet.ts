import {
  CLARITY_NAMES,
  displayLabel,
  FIELD_NAMES,
  keysOf,
  PRIORITY_NAMES,
  STATUS_NAMES,
  type TextField,
} from '../heater';
import { DEFAULT_PACKET_TITLE, NO_ADVICE } from '../notebook';
import type { AssessedHeater } from '../rules/assess';
import { TIER_NAMES } from '../rules/finding';
import { gapFindings } from '../rules/gap-findings';
import { hintFindings } from '../rules/hint-findings';
import { countBands, isUnfiled } from '../rules/queue';
import { FULL_READINESS, nameItems, untickedItems } from '../rules/readiness';
import { factsLine } from '../rules/reasons';
import { BAND_NAMES, MAX_SCORE } from '../rules/score';
import { countOf, isBlank, oneLine } from '../text';

export function packetTitle(typed: string): string {
  return isBlank(typed) ? DEFAULT_PACKET_TITLE : oneLine(typed);
}

function block(row: AssessedHeater, index: number): string {
  const { heater, assessment } = row;
  // Later lines are indented, so a note cannot pass for a line of the packet.
  const note = (field: TextField): string =>
    `${FIELD_NAMES[field]}: ${
      isBlank(heater[field])
        ? '(not recorded)'
        : heater[field].trim().replace(/\r\n?|[\n\u2028\u2029]/g, '\n    ')
    }`;
  const unticked = untickedItems(heater.checklist);
  const findings = [...gapFindings(row), ...hintFindings(heater)].map(
    ({ tier, field, message }) => `  - ${TIER_NAMES[tier]} (${FIELD_NAMES[field]}): ${message}`,
  );
  return [
    `${index + 1}. ${displayLabel(heater)}`,
    `Sediment score: ${assessment.score} of ${MAX_SCORE}`,
    `Sediment band: ${BAND_NAMES[assessment.band]}`,
    `Plan action: ${assessment.nextAction}`,
    `Why: ${factsLine(row)}`,
    note('locationNote'),
    note('checkDateNote'),
    `${FIELD_NAMES.clarityLevel}: ${CLARITY_NAMES[heater.clarityLevel]}`,
    note('clarityNote'),
    note('valveHoseAction'),
    note('followUpNote'),
    `${FIELD_NAMES.priority}: ${PRIORITY_NAMES[heater.priority]}`,
    `${FIELD_NAMES.status}: ${STATUS_NAMES[heater.status]}`,
    `${FIELD_NAMES.checklist}: ${assessment.readiness} of ${FULL_READINESS} recorded` +
      (unticked.length > 0 ? `. Not ticked: ${nameItems(unticked)}.` : ''),
    ...(findings.length > 0 ? ['Open findings:', ...findings] : []),
  ].join('\n');
}

interface PacketOptions {
  title: string;
  day: string;
  /** A preview writes only this many blocks, under the counts for the whole packet. */
  mostBlocks?: number;
}

/** `rows` come in queue order. */
export function packetOf(
  rows: readonly AssessedHeater[],
  { title, day, mostBlocks }: PacketOptions,
): string {
  const counts = countBands(rows);
  const filedLast = [
    ...rows.filter(({ heater }) => isUnfiled(heater)),
    ...rows.filter(({ heater }) => !isUnfiled(heater)),
  ];
  return [
    `${packetTitle(title)}\nCreated ${day} · ${countOf(rows.length, 'heater')}`,
    keysOf(BAND_NAMES)
      .map((band) => `${BAND_NAMES[band]}: ${counts[band]}`)
      .join('\n'),
    ...filedLast.slice(0, mostBlocks).map(block),
    NO_ADVICE,
  ].join('\n\n');
}
