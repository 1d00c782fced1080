export { ReviewScreen as default } from '@/components/review/review-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
