import { createEmitter, type Emitter } from './emitter';

interface Observable<T> extends Pick<Emitter<T>, 'subscribe'> {
  get: () => T;
  /** Notifies the listeners if `value` differs from the current one. */
  set: (value: T) => void;
}

export function createObservable<T>(initialValue: T): Observable<T> {
  const { emit, subscribe } = createEmitter<T>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
