import type { FigureQuery } from '../api/insights';
import { FigureConversationsScreen } from '../screens/FigureConversationsScreen';
import { Stack } from './stack';

export type InsightParamList = { FigureConversations: FigureQuery };

export const insightScreens = (
  <Stack.Screen name="FigureConversations" component={FigureConversationsScreen} />
);
