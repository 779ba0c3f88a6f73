import { AiAnsweringScreen } from '../screens/AiAnsweringScreen';
import { AiQuestionScreen } from '../screens/AiQuestionScreen';
import { AiQuestionsScreen } from '../screens/AiQuestionsScreen';
import { BusinessHoursScreen } from '../screens/BusinessHoursScreen';
import { ChannelsScreen } from '../screens/ChannelsScreen';
import { RehearsalScreen } from '../screens/RehearsalScreen';
import { SavedRepliesScreen } from '../screens/SavedRepliesScreen';
import { SavedReplyScreen } from '../screens/SavedReplyScreen';
import { ServicesScreen } from '../screens/ServicesScreen';
import { StaffScreen } from '../screens/StaffScreen';
import { Stack } from './stack';

/** `isSetupStep` offers to keep the default values, for an unfinished step of the set-up checklist. */
type SetupStepParams = { isSetupStep: boolean } | undefined;

export type SettingsParamList = {
  AiAnswering: undefined;
  AiQuestions: undefined;
  /** Without `questionId`, adds a question. */
  AiQuestion: { questionId?: string; initialQuestion?: string };
  Rehearsal: undefined;
  BusinessHours: SetupStepParams;
  Services: SetupStepParams;
  Staff: undefined;
  Channels: undefined;
  SavedReplies: undefined;
  /** Without `savedReplyId`, adds a reply. */
  SavedReply: { savedReplyId?: string };
};

/** Registered for managers only. */
export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="AiAnswering" component={AiAnsweringScreen} />
    <Stack.Screen name="AiQuestions" component={AiQuestionsScreen} />
    <Stack.Screen name="AiQuestion" component={AiQuestionScreen} />
    <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
    <Stack.Screen name="BusinessHours" component={BusinessHoursScreen} />
    <Stack.Screen name="Services" component={ServicesScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="SavedReplies" component={SavedRepliesScreen} />
    <Stack.Screen name="SavedReply" component={SavedReplyScreen} />
    <Stack.Screen name="Channels" component={ChannelsScreen} />
  </Stack.Group>
);
