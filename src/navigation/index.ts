export { default as FirstLaunchGate } from './FirstLaunchGate';
export { default as RootNavigator } from './RootNavigator';
export { default as TroubleGate } from './TroubleGate';
export type { RouteProps } from './types';
