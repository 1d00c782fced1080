import { displayLabel } from '../heater';
import type { AssessedHeater } from '../rules/assess';
import { BAND_NAMES } from '../rules/score';

export function queueLineParts({ heater, assessment }: AssessedHeater): string[] {
  const { score, band, nextAction } = assessment;
  return [`[${score}] ${BAND_NAMES[band]}`, displayLabel(heater), nextAction];
}

export function queueText(queue: readonly AssessedHeater[]): string {
  return queue.map((row) => queueLineParts(row).join(' — ')).join('\n');
}
