import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate, Session } from '@/domain/days';
import type { PromptType } from '@/domain/records';

export type TabRoutes = {
  Today: undefined;
  History: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditQuestions: { session: Session };
  PromptEditor: { promptId: string } | { session: Session; type: PromptType };
  RemovedFields: undefined;
  Day: { date: LocalDate };
  Search: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
