import { Stack } from './stack';

export type ConversationParamList = {
  /** `messageId` opens the timeline at that message. */
  Conversation: { conversationId: string; messageId?: string };
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
};

export const conversationScreens = <Stack.Group>{null}</Stack.Group>;
