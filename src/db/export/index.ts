export { csvOf, toCsv } from './csv';
export { exportFile, type ExportFile } from './file';
export { packetOf, packetTitle } from './packet';
export { queueLineParts, queueText } from './queue-text';
