export { RowsScreen as default } from '@/components/rows/rows-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
