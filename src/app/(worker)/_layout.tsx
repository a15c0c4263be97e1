export { RouteErrorBoundary as ErrorBoundary } from '@/components/shell/route-error-boundary';
export { WorkerLayout as default } from '@/components/shell/worker-layout';

/** Keeps Home under a route that a link opens directly. */
export const unstable_settings = { anchor: 'index' };
