import React, { type PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices, useSignal } from '../hooks';
import TroubleScreen from '../screens/TroubleScreen';

const RenderTrouble: React.FC<FallbackProps> = ({ resetErrorBoundary }) => (
  <TroubleScreen trouble="render" onRetry={resetErrorBoundary} />
);

/** Shows the app only while its records are open and its screens can be drawn, and otherwise a way on. */
const TroubleGate: React.FC<PropsWithChildren> = ({ children }) => {
  const { store } = useServices();
  const fault = useSignal(store.fault);
  return fault ? (
    <TroubleScreen trouble={fault} onRetry={store.open} />
  ) : (
    <ErrorBoundary FallbackComponent={RenderTrouble}>{children}</ErrorBoundary>
  );
};

export default TroubleGate;
