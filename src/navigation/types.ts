import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { DoseRequest } from '../doses/prefill';

export type TabRoutes = {
  Children: undefined;
  Presets: undefined;
  Settings: undefined;
};

/** Routes carry ids, never records: each screen reads its own. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChildDetail: { childId: string };
  ChildForm: { childId?: string };
  DoseForm: DoseRequest & { editDoseId?: string };
  ReminderForm: { childId: string; reminderId?: string };
  PresetForm: { presetId?: string };
  Export: { childId?: string };
  Import: undefined;
  Disclaimer: undefined;
  Erase: undefined;
};

export type RouteProps<Name extends keyof RootRoutes> = StackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
