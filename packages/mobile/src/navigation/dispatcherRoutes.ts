// The dispatcher's screens: their parameters and addresses. Parameters come from URLs, so screens check them.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  PathConfig,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { VisitSelection } from '@vanward/shared';

export type DispatcherTabParams = {
  /** `taskId` is a task to select, and `open` the one whose detail is beside the board. */
  Dispatch:
    | { date?: string; taskId?: string; driverId?: string; open?: string }
    | undefined;
  Calendar: { date?: string; view?: string } | undefined;
  Clients: undefined;
  Analytics:
    | { from?: string; to?: string; driverId?: string; view?: string }
    | undefined;
  Team: { memberId?: string; view?: string } | undefined;
  Settings: undefined;
};

export type DispatcherStackParams = {
  Tabs: NavigatorScreenParams<DispatcherTabParams> | undefined;
  NewTask:
    | {
        date?: string;
        driverId?: string;
        start?: string;
        clientId?: string;
        copyOf?: string;
      }
    | undefined;
  EditTask: { taskId: string };
  TaskDetail: { taskId: string };
  /** `without` is a driver to leave unticked, and `only` is the one driver to tick. */
  PlanDay: { date?: string; without?: string; only?: string } | undefined;
  Import: { date?: string } | undefined;
  FigureTasks: Partial<VisitSelection> | undefined;
  ClientDetail: { clientId: string };
  ClosedDays: undefined;
  ImportClients: undefined;
  TellClients: { date?: string } | undefined;
  MessageSettings: undefined;
  Learning: undefined;
};

export type DispatcherScreenProps<Name extends keyof DispatcherStackParams> =
  NativeStackScreenProps<DispatcherStackParams, Name>;

export type DispatcherTabProps<Name extends keyof DispatcherTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<DispatcherTabParams, Name>,
    DispatcherScreenProps<'Tabs'>
  >;

/** For `useNavigation`. */
export type DispatcherNavigation = DispatcherScreenProps<'Tabs'>['navigation'];

export const dispatcherPaths: PathConfig<DispatcherStackParams> = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Dispatch: 'dispatch',
        Calendar: 'calendar',
        Clients: 'clients',
        Analytics: 'analytics',
        Team: 'team',
        Settings: 'settings',
      },
    },
    FigureTasks: 'analytics/tasks',
    ImportClients: 'clients/import',
    ClosedDays: 'clients/closed-days',
    ClientDetail: 'clients/:clientId',
    NewTask: 'tasks/new',
    EditTask: 'tasks/:taskId/edit',
    TaskDetail: 'tasks/:taskId',
    PlanDay: 'plan',
    Import: 'import',
    TellClients: 'tell',
    MessageSettings: 'settings/messages',
    Learning: 'settings/times',
  },
};
