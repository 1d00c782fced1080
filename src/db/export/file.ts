import kebabCase from 'lodash/kebabCase';
import { fold } from '../text';

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

const MIME_TYPES = { csv: 'text/csv', txt: 'text/plain' } as const;

/** The name has only ASCII letters, digits and hyphens, whatever the title holds. */
export function exportFile(
  title: string,
  day: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
): ExportFile {
  const stem = kebabCase(fold(title).replace(/[^\w'\u00c0-\u017f]+/g, ' '))
    .replace(/[^a-z0-9-]/g, '')
    .slice(0, 60);
  return {
    name: `${stem || 'flush-packet'}-${day}.${extension}`,
    mimeType: MIME_TYPES[extension],
    // Excel needs the byte-order mark to read UTF-8.
    text: extension === 'csv' ? `\ufeff${text}` : text,
  };
}
