import type { Heater } from '../heater';

let positions = new Map<string, number>();

/**
 * Where a heater is, or -1. Every field and row on screen asks on every keystroke, and an edit
 * moves no heater, so the answers are kept until one proves wrong.
 */
export function positionOf(heaters: readonly Heater[], id: string): number {
  if (heaters[positions.get(id) ?? -1]?.id !== id) {
    positions = new Map(heaters.map((heater, position) => [heater.id, position]));
  }
  return positions.get(id) ?? -1;
}
