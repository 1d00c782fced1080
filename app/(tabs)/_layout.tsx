export { TabsLayout as default } from '@/components/shell/tabs-layout';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
