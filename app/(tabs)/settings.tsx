export { SettingsScreen as default } from '@/components/settings/settings-screen';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/dead-ends';
