export { RootLayout as default } from '@/components/shell/root-layout';
export { RouteErrorBoundary as ErrorBoundary } from '@/components/shell/route-error-boundary';
