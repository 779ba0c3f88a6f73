import { useCallback, useState, type ReactElement } from 'react';
import { DetailPane } from '../components/inbox/DetailPane';
import { InboxPane } from '../components/inbox/InboxPane';
import { SplitLayout } from '../components/inbox/SplitLayout';
import { useIsWideLayout, useToast } from '../components/ui';
import type { TabScreenProps } from '../navigation/types';
import type { TimelineTarget } from '../store/timelines';

/** A conversation opens beside the list in a wide window, and as a screen of its own otherwise. */
export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>): ReactElement {
  const isWideLayout = useIsWideLayout();
  const showToast = useToast();
  const [selection, setSelection] = useState<TimelineTarget | null>(null);

  const openConversationScreen = useCallback(
    (target: TimelineTarget) => {
      // The toast of a row action would cover the newest message.
      showToast(null);
      navigation.navigate('Conversation', target);
    },
    [navigation, showToast],
  );
  const clearSelection = useCallback(() => setSelection(null), []);

  return (
    <SplitLayout detailPane={<DetailPane target={selection} onTargetChange={setSelection} />}>
      <InboxPane
        selectedConversationId={isWideLayout ? selection?.conversationId : undefined}
        onSelect={isWideLayout ? setSelection : openConversationScreen}
        onDeselect={clearSelection}
      />
    </SplitLayout>
  );
}
