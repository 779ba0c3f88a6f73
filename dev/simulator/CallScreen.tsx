import { useCallback, useState, type ReactElement } from 'react';
import { formatPhoneNumber } from '../../src/utils/phoneNumbers';
import { Composer } from './Composer';
import { CallButton, ErrorMessage, Icon } from './controls';
import { usePolling, useRequest } from './hooks';
import { endCall, getCall, sendTurn, type Dealership, type Turn } from './simulatorApi';
import { Timeline, type TimelineItem } from './Timeline';

const STATE_LABELS = { ringing: 'Ringing…', answered: 'Connected', ended: 'Call ended' };
const OPENING_LINES = ['Oil change Tuesday morning', 'Necesito un cambio de aceite', 'Is my car ready?'];

interface Props {
  callId: string;
  isIncoming: boolean;
  dealership: Dealership;
  onClose: () => void;
}

/** The customer's side of a call. Typed turns stand in for speech, and the bubbles for what they hear. */
export function CallScreen({ callId, isIncoming, dealership, onClose }: Props): ReactElement {
  const { data, hasFailed } = usePolling(useCallback(() => getCall(callId), [callId]));
  // A call does not survive a restart of the dev server.
  const state = hasFailed ? 'ended' : (data?.state ?? 'ringing');
  const replies = data?.replies ?? [];
  const [ownTurns, setOwnTurns] = useState<TimelineItem[]>([]);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const { errorMessage, runRequest } = useRequest();

  async function takeTurn(turn: Turn): Promise<void> {
    // The polled replies may be half a second old, which would sort this turn above one that preceded it.
    const replyCount = (await getCall(callId)).replies.length;
    const body = 'text' in turn ? turn.text : `Pressed ${turn.digit}`;
    setOwnTurns((turns) => [...turns, { isOwn: true, body, sortKey: replyCount }]);
    await sendTurn(callId, turn);
  }

  return (
    <div className="call-screen" data-state={state}>
      <div className="callee">
        {state === 'ringing' && (
          <span className="tile">
            <Icon name="car" />
          </span>
        )}
        <h3>{dealership.name}</h3>
        <p role="status">
          {formatPhoneNumber(dealership.dealershipNumber)} · {STATE_LABELS[state]}
        </p>
      </div>
      <Timeline
        items={[
          ...ownTurns,
          ...replies.map(({ text }, index) => ({ isOwn: false, body: text, sortKey: index })),
        ]}
      />
      <ErrorMessage message={errorMessage} />
      {state === 'answered' && isKeypadOpen && (
        <div className="keypad" role="group" aria-label="Keypad">
          {[...'123456789*0#'].map((digit) => (
            <button key={digit} onClick={() => runRequest(() => takeTurn({ digit }))}>
              {digit}
            </button>
          ))}
        </div>
      )}
      {state === 'answered' && !isKeypadOpen && (
        <Composer
          label="Type what you say"
          suggestions={ownTurns.length === 0 ? OPENING_LINES : []}
          onSend={(text) => takeTurn({ text })}
        />
      )}
      <div className="call-actions">
        {state === 'answered' && (
          <CallButton
            icon="dialpad"
            label="Keypad"
            isPressed={isKeypadOpen}
            onPress={() => setIsKeypadOpen(!isKeypadOpen)}
          />
        )}
        {state === 'ended' ? (
          <CallButton icon="close" label="Close" onPress={onClose} />
        ) : (
          <CallButton
            icon="phone-hangup"
            label={isIncoming && state === 'ringing' ? 'Decline' : 'End'}
            variant="end"
            onPress={() => runRequest(() => endCall(callId))}
          />
        )}
        {isIncoming && state === 'ringing' && (
          <CallButton
            icon="phone"
            label="Answer"
            variant="accept"
            onPress={() => runRequest(() => takeTurn({ text: 'Hello?' }))}
          />
        )}
      </div>
    </div>
  );
}
