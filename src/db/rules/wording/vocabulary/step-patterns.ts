import type { ChecklistItem } from '../../../heater';

export interface StepPatterns {
  /** The patterns are tried only on a note that has one of these tags. */
  subjects: string;
  /** Says that the step was done; negated or as a to-do, that it was not. */
  done: string[];
  /** Says, as it stands, that the step was not done. */
  notDone: string[];
}

/**
 * Patterns are regular expressions over tags. `~` is a stretch of words that belong to the same
 * statement, such as "is still not".
 */
export const WITHIN_STATEMENT =
  '[OTHER WAS STILL NOT CANT WONT TO_DO NOW GET TURN PIECE UNSURE LEFT]{0,4}';

/** No pattern starts with one of these, which spares trying them all at most places in a note. */
export const NEVER_FIRST = 'OTHER STOP COMMA AND WAS';

const SWITCHED = '[POWER SUPPLY WATER HEATER]';
const AND_ANOTHER = `(?: [AND OR] OTHER? ${SWITCHED} )`;

function turnedOff(subject: string): string[] {
  return [
    `${subject} ${AND_ANOTHER}? (?: IN [OTHER PIECE POWER HEATER]{1,2} )? ~ OFF`,
    `${subject} ${AND_ANOTHER}? (?: [IN ON TO AROUND] [OTHER PIECE POWER HEATER PLACE]{1,3} )? ~ SHUT (?! OTHER? [VALVE DRAIN_VALVE DRAIN FIXTURE TAP] )`,
    `SHUT [OTHER PIECE]{0,2} (?: [VALVE PIECE] [ON TO IN] OTHER? )? ${subject} (?! ~ [ON OPEN] [STOP COMMA AND] | RESTORE )`,
    `[OFF SHUT] AND SO ${subject} (?! ~ [ON OPEN SHUT OFF] )`,
    `SHUT OTHER? ${SWITCHED} [AND OR] ${subject} (?! ~ [ON OPEN RESTORE TO LIVE] )`,
  ];
}

function leftOn(subject: string): string[] {
  return [
    `LEFT OTHER? ${subject} ${AND_ANOTHER}? [ON OPEN LIVE ROUTE]`,
    `LEFT ${SWITCHED} AND ${subject} [ON OPEN]`,
    `${subject} ${AND_ANOTHER}? WAS? [STILL LEFT] WAS? (?: [ON OPEN LIVE] | ROUTE (?! [DOWN OUT TO] ) )`,
  ];
}

export const STEP_PATTERNS: Record<ChecklistItem, StepPatterns> = {
  powerOff: {
    subjects: 'POWER HEATER LOW_SETTING PILOT UNPLUG',
    done: [
      ...turnedOff('POWER'),
      '(?<! SUPPLY TO OTHER{0,2} ) HEATER ~ [OFF SHUT] (?! [SUPPLY WATER VALVE DRAIN_VALVE DRAIN] )',
      '(?<! [TO ON IN] ) SHUT HEATER (?! [SUPPLY WATER VALVE DRAIN_VALVE DRAIN] )',
      '[POWER HEATER TURN LAY] [OTHER POWER HEATER FIXTURE]{0,3} ~ DOWN? [TO ON IN] [LOW_SETTING PILOT]',
      '[POWER HEATER] ~ (?: AROUND TO )? LOW_SETTING',
      'POWER WAS? PILOT (?= [STOP COMMA AND] )',
      '(?: ^ | (?<= [STOP COMMA AND] ) ) [ON IN TO]? LOW_SETTING',
      'UNPLUG (?! OTHER? [FIXTURE VALVE DRAIN_VALVE DRAIN HOSE] ) (?: HEATER | POWER | OTHER? (?= [STOP COMMA AND IN] ) )',
      '[PULL TURN] POWER (?= [STOP COMMA AND THEN SO CHECK_FOR] )',
      'POWER ~ PULL',
      'POWER CHECK OFF',
      'PILOT OFF',
      'POWER ~ TO OFF',
    ],
    notDone: leftOn('[POWER HEATER]'),
  },
  supplyClosed: {
    subjects: 'SUPPLY WATER',
    done: [...turnedOff('[SUPPLY WATER]'), 'VALVE ON SUPPLY ~ [SHUT OFF]'],
    notDone: leftOn('[SUPPLY WATER]'),
  },
  hoseRouted: {
    subjects: 'HOSE',
    done: [
      'HOSE ~ ATTACH',
      'HOSE ~ ROUTE (?= OTHER? [HEATER PIECE]? [TO OUT DOWN IN AROUND PLACE ON] | [STOP COMMA AND] )',
      'ATTACH [OTHER PLACE]{0,3} HOSE',
      'ROUTE [OTHER PLACE]{0,3} HOSE (?= [OTHER FIXTURE HEATER PIECE]{0,3} [TO OUT DOWN IN AROUND PLACE] | [STOP COMMA AND] )',
      'HOSE ~ [LIVE LAY]? DOWN? [TO OUT DOWN IN] [OTHER TO OUT OFF FIXTURE AREA]{0,3} [PLACE DRAIN]',
      'HOSE ~ [OUT] [OTHER]? [FIXTURE]',
      'HOSE PLACE',
      'HOSE [WAS STILL NOT NOW TO_DO]{0,2} ON (?= [STOP COMMA AND BUT SO THEN DRAIN_VALVE VALVE DRAIN] )',
      'HOSE WAS? DOWN (?= COMMA OTHER? HEATER? PIECE? TO | STOP )',
      '[LAY GET] OTHER? HOSE [ON]',
    ],
    notDone: [
      'NO HOSE (?= [STOP COMMA AND BUT SO USE NOW ATTACH ON] )',
      'NOT [USE] HOSE',
      'NOT HOSE (?= [STOP COMMA AND BUT SO] )',
      'HOSE WAS? (?: UNCHECKED | NOT USE | NO (?= [STOP COMMA] ) )',
      'HOSE WAS? STILL [IN ON] FIXTURE',
    ],
  },
  valveChecked: {
    subjects: 'DRAIN_VALVE',
    done: [
      'CHECK [OTHER ON PLASTIC]{0,2} DRAIN_VALVE',
      'CHECK [HOSE RELIEF SUPPLY] AND DRAIN_VALVE',
      'DRAIN_VALVE (?: AND [HOSE RELIEF] )? [DRAIN_VALVE FINE]? ~ CHECK (?! OTHER? [RELIEF HOSE SUPPLY POWER FIXTURE] )',
      'NOT DRAIN_VALVE CHECK',
      'DID DRAIN_VALVE [OPEN FINE]',
    ],
    notDone: ['DRAIN_VALVE WAS? STILL? UNCHECKED'],
  },
  areaProtected: {
    subjects: 'COVER AREA PLASTIC',
    done: [
      '[COVER PLASTIC] (?: AND OTHER? COVER )? ~ (?: DOWN | LAY )',
      'COVER ~ (?: AROUND | OUT | ON OTHER? AREA )',
      'PLASTIC (?: AROUND | ON ) OTHER? AREA',
      '[LAY PULL] DOWN? [OTHER PLASTIC PLACE]{0,4} COVER',
      'LAY DOWN? PLASTIC',
      'LAY OTHER DOWN [ON AROUND] AREA',
      'AREA ~ PROTECT',
      'PROTECT (?: OTHER{0,2} AND )? [OTHER FINE]{0,2} AREA',
    ],
    notDone: [
      'AREA WAS? LEFT? UNPROTECTED',
      'NO COVER (?: OR COVER )? (?= [STOP COMMA AND BUT SO USE] )',
      'NOT LAY OTHER? (?: DOWN | ON AREA )',
      'NO WAS? (?: LAY? DOWN | LAY? ON AREA )',
      'NOT USE? COVER (?= [STOP COMMA AND BUT SO] )',
    ],
  },
};
