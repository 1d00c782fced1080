export { PlanScreen as default } from '@/components/plan/plan-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
