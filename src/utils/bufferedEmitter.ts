import type { Emitter } from './emitter';

/** An emitter for one listener. The last value emitted while it has none goes to the next listener. */
export function createBufferedEmitter<T>(): Emitter<T> {
  let currentListener: ((value: T) => void) | null = null;
  let bufferedValue: T | null = null;

  return {
    emit(value) {
      if (currentListener) currentListener(value);
      else bufferedValue = value;
    },
    subscribe(listener) {
      currentListener = listener;
      if (bufferedValue !== null) listener(bufferedValue);
      bufferedValue = null;
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
