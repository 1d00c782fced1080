export { EditorScreen as default } from '@/components/editor/editor-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
