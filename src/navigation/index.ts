export type { RouteProps, StackRoutes, TabRoutes } from './routes';
export { useStack } from './useStack';
export { waitForModalScreenDismissal } from './waitForModalScreenDismissal';
