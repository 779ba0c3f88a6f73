import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConversationPane } from '../components/conversation/ConversationPane';
import type { RootScreenProps } from '../navigation/types';

export function ConversationScreen({ route, navigation }: RootScreenProps<'Conversation'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ConversationPane
      target={route.params}
      onTargetChange={(target) => navigation.setParams(target)}
      insets={insets}
      onBack={() => navigation.goBack()}
    />
  );
}
