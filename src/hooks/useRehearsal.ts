import { useState } from 'react';
import type { RehearsalResponse } from '../api/generated';
import { sendRehearsalTurn } from '../api/rehearsals';
import { useSession } from './useSession';
import { useSubmit } from './useSubmit';

interface RehearsalTurn {
  isAi: boolean;
  text: string;
}

interface Rehearsal {
  turns: RehearsalTurn[];
  latestResponse: RehearsalResponse;
  /** Calls `onSent` on success, so that a failed turn stays in the text box. */
  sendTurn: (text: string, onSent?: () => void) => void;
  isSending: boolean;
  errorMessage: string | undefined;
}

function toAiTurn({ replies }: RehearsalResponse): RehearsalTurn {
  return { isAi: true, text: replies.map(({ text }) => text).join(' ') };
}

export function useRehearsal(opening: RehearsalResponse): Rehearsal {
  const { http, stores } = useSession();
  const [turns, setTurns] = useState([toAiTurn(opening)]);
  const [latestResponse, setLatestResponse] = useState(opening);

  const { submit, isSubmitting, errorMessage } = useSubmit(async (text: string, onSent?: () => void) => {
    if (!latestResponse.state) return;
    const response = await sendRehearsalTurn(http, { state: latestResponse.state, text });
    setTurns([...turns, { isAi: false, text }, toAiTurn(response)]);
    setLatestResponse(response);
    stores.setup.setState({ hasRehearsed: true });
    onSent?.();
  });

  return { turns, latestResponse, sendTurn: submit, isSending: isSubmitting, errorMessage };
}
