import { useState, type ReactElement } from 'react';
import { CallScreen } from './CallScreen';
import { CallTab } from './CallTab';
import { ChatTab } from './ChatTab';
import { Icon } from './controls';
import { EmailTab } from './EmailTab';
import type { TabProps } from './tabProps';
import { TextTab } from './TextTab';

const TABS = [
  { name: 'Call', icon: 'phone' },
  { name: 'Text', icon: 'message-text' },
  { name: 'Email', icon: 'email' },
  { name: 'Chat', icon: 'forum' },
] as const;

type TabName = (typeof TABS)[number]['name'];

export function CustomerPhone({ deliveries, ...props }: TabProps): ReactElement {
  const [selectedTab, setSelectedTab] = useState<TabName>('Call');
  const [readCounts, setReadCounts] = useState({ Call: 0, Text: 0, Email: 0, Chat: 0 });
  const [call, setCall] = useState<{ callId: string; isIncoming: boolean } | null>(null);

  const texts = deliveries.filter(({ channel }) => channel === 'sms' || channel === 'mms');
  const emails = deliveries.filter(({ channel }) => channel === 'email');
  const receivedCounts = { Call: 0, Text: texts.length, Email: emails.length, Chat: 0 };
  const ringingCall = deliveries.find(({ callState }) => callState === 'ringing');
  if (ringingCall && ringingCall.id !== call?.callId) setCall({ callId: ringingCall.id, isIncoming: true });

  const panels = {
    Call: <CallTab {...props} onCallStarted={(callId) => setCall({ callId, isIncoming: false })} />,
    Text: <TextTab {...props} deliveries={texts} />,
    Email: <EmailTab {...props} deliveries={emails} />,
    Chat: <ChatTab dealership={props.dealership} />,
  };

  function selectTab(name: TabName): void {
    setReadCounts({ ...readCounts, [selectedTab]: receivedCounts[selectedTab] });
    setSelectedTab(name);
  }

  return (
    <>
      {TABS.map(({ name }) => (
        <div
          key={name}
          className="tab-panel"
          role="tabpanel"
          aria-label={name}
          hidden={name !== selectedTab || call !== null}
        >
          {panels[name]}
        </div>
      ))}
      <div className="tab-bar" role="tablist" hidden={call !== null}>
        {TABS.map(({ name, icon }) => {
          const unreadCount = name === selectedTab ? 0 : receivedCounts[name] - readCounts[name];
          return (
            <button
              key={name}
              role="tab"
              aria-selected={name === selectedTab}
              onClick={() => selectTab(name)}
            >
              <Icon name={name === selectedTab ? icon : `${icon}-outline`} />
              {name}
              {unreadCount > 0 && <span className="badge">{unreadCount}</span>}
            </button>
          );
        })}
      </div>
      {call && (
        <CallScreen key={call.callId} {...call} dealership={props.dealership} onClose={() => setCall(null)} />
      )}
    </>
  );
}
