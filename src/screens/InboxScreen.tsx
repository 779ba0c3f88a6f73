import { useCallback, useState, type ReactElement } from 'react';
import { DetailPane } from '../components/inbox/DetailPane';
import { InboxPane } from '../components/inbox/InboxPane';
import { SplitLayout } from '../components/inbox/SplitLayout';
import { useIsWideLayout, useToast } from '../components/ui';
import type { TabScreenProps } from '../navigation/types';
import type { TimelineTarget } from '../store/timelines';

/**
 * A conversation opens beside the list in a wide window, and as a screen of its own otherwise. One that is open
 * when the window narrows stays mounted, so that its forms keep their input.
 */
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
    <SplitLayout
      hasSelection={selection !== null}
      detailPane={
        <DetailPane
          target={selection}
          onTargetChange={setSelection}
          onBack={isWideLayout ? undefined : clearSelection}
        />
      }
    >
      <InboxPane
        selectedConversationId={isWideLayout ? selection?.conversationId : undefined}
        onSelect={isWideLayout ? setSelection : openConversationScreen}
        onDeselect={clearSelection}
      />
    </SplitLayout>
  );
}
