import type { Heater } from './heater';

export const MAX_HEATERS = 10_000;
export const PACKET_TITLE_LIMIT = 60;
export const DEFAULT_PACKET_TITLE = 'Seasonal flush packet';
export const EXPORT_FORMAT_NAMES = { packet: 'Packet', csv: 'CSV' } as const;
export const NO_ADVICE =
  'This notebook records what you type. It gives no plumbing or safety advice, and a score is no guarantee of a heater’s condition.';

type ExportFormat = keyof typeof EXPORT_FORMAT_NAMES;

export interface Settings {
  packetTitle: string;
  lastExportFormat: ExportFormat;
}

export interface Notebook {
  heaters: Heater[];
  settings: Settings;
}

export const EMPTY_NOTEBOOK: Notebook = {
  heaters: [],
  settings: { packetTitle: DEFAULT_PACKET_TITLE, lastExportFormat: 'packet' },
};
