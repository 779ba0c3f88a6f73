import { ConversationScreen } from '../screens/ConversationScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ThemeProvider } from '../theme';
import { Stack } from './stack';

export type ConversationParamList = {
  /** `messageId` opens the timeline at that message. */
  Conversation: { conversationId: string; messageId?: string };
  PhotoViewer: { photoUrls: string[]; initialIndex: number };
};

export const conversationScreens = (
  <Stack.Group>
    <Stack.Screen name="Conversation">
      {/* Navigating from one conversation to another only changes the params; the key resets the state. */}
      {(props) => <ConversationScreen key={props.route.params.conversationId} {...props} />}
    </Stack.Screen>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
      layout={({ children }) => <ThemeProvider preference="dark">{children}</ThemeProvider>}
    />
  </Stack.Group>
);
