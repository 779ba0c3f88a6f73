import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorMessage, Icon, Suggestions } from './controls';
import { useRequest } from './hooks';

interface Props {
  label: string;
  /** Each is sent as it is when tapped. */
  suggestions?: string[];
  /** Adds a button that sends the chosen file together with the typed text. */
  canAttach?: boolean;
  onSend: (body: string, file?: File) => Promise<void>;
  children?: ReactNode;
}

export function Composer({
  label,
  suggestions = [],
  canAttach = false,
  onSend,
  children,
}: Props): ReactElement {
  const [draft, setDraft] = useState('');
  const { errorMessage, runRequest } = useRequest();

  async function sendDraft(file?: File): Promise<void> {
    setDraft('');
    try {
      await onSend(draft.trim(), file);
    } catch (error) {
      setDraft(draft);
      throw error;
    }
  }

  return (
    <form
      className="composer"
      onSubmit={(event) => {
        event.preventDefault();
        runRequest(sendDraft);
      }}
    >
      <ErrorMessage message={errorMessage} />
      <Suggestions labels={suggestions} onSelect={(body) => runRequest(() => onSend(body))} />
      {children}
      <div className="composer-row">
        {canAttach && (
          <label className="attach-button">
            <Icon name="camera-outline" />
            <input
              type="file"
              aria-label="Send a photo"
              accept="image/*,video/*,application/pdf"
              onChange={({ target }) => {
                const file = target.files?.[0];
                if (file) runRequest(() => sendDraft(file));
                target.value = '';
              }}
            />
          </label>
        )}
        <input
          aria-label={label}
          placeholder={label}
          value={draft}
          onChange={(event) => setDraft(event.target.value)}
        />
        <button aria-label="Send" disabled={draft.trim() === ''}>
          <Icon name="arrow-up" />
        </button>
      </div>
    </form>
  );
}
