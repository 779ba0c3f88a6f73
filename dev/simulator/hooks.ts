import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Calls the stable function `load` repeatedly, and keeps its last result while it fails. */
export function usePolling<Data>(load: () => Promise<Data>): { data?: Data; hasFailed: boolean } {
  const [state, setState] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => {
    let isActive = true;
    async function pollUntilUnmounted(): Promise<void> {
      while (isActive) {
        await load().then(
          (data) => setState({ data, hasFailed: false }),
          () => setState(({ data }) => ({ data, hasFailed: true })),
        );
        await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
    }
    void pollUntilUnmounted();
    return () => {
      isActive = false;
    };
  }, [load]);

  return state;
}

interface RequestRunner {
  errorMessage: string | null;
  runRequest: (request: () => Promise<void>) => void;
}

/** Runs a request from an event handler, and holds its error message until the next one. */
export function useRequest(): RequestRunner {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return {
    errorMessage,
    runRequest(request) {
      setErrorMessage(null);
      request().catch((error: Error) => setErrorMessage(error.message));
    },
  };
}
