import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './accountScreens';
import type { CallParamList } from './callScreens';
import type { ConversationParamList } from './conversationScreens';
import type { InboxParamList } from './inboxScreens';
import type { InsightParamList } from './insightScreens';
import type { LinkParamList } from './linkScreens';
import type { RecordParamList } from './recordScreens';
import type { SettingsParamList } from './settingsScreens';
import type { SignInParamList } from './signInScreens';

export type TabParamList = {
  Inbox: undefined;
  /** Without `date` the schedule follows today, also when it is left open overnight. */
  Appointments: { date?: string; isFiltered?: boolean } | undefined;
  Insights: undefined;
  Account: undefined;
};

/** Routes take ids, not records; a screen reads its record from a store. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  CallParamList &
  ConversationParamList &
  InboxParamList &
  InsightParamList &
  LinkParamList &
  RecordParamList &
  SettingsParamList &
  SignInParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;
