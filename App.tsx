import React from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogProvider, NoticeProvider, ServicesProvider, SettingsProvider, TapGuardProvider } from './src/hooks';
import { FirstLaunchGate, RootNavigator, TroubleGate } from './src/navigation';
import type { Services } from './src/services';

interface Props {
  services: Services;
  /** The phone's own setting, which the app's starts from. */
  uses24HourClock: boolean;
}

const App: React.FC<Props> = ({ services, uses24HourClock }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesProvider services={services}>
        <TroubleGate>
          <SettingsProvider>
            <TapGuardProvider>
              <NoticeProvider>
                <DialogProvider>
                  <FirstLaunchGate uses24HourClock={uses24HourClock}>
                    <RootNavigator />
                  </FirstLaunchGate>
                </DialogProvider>
              </NoticeProvider>
            </TapGuardProvider>
          </SettingsProvider>
        </TroubleGate>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
