export { ExportScreen as default } from '@/components/export/export-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
