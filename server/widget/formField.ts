import { createElement } from './dom.ts';

export interface FormField {
  element: HTMLElement;
  input: HTMLInputElement | HTMLTextAreaElement;
  setInvalid: (isInvalid: boolean) => void;
}

interface FormFieldOptions {
  label: string;
  errorText: string;
  value: string;
  onInput: (value: string) => void;
}

/** Wraps `input`, which must have an id, with its label and its error line. */
export function createFormField(input: FormField['input'], options: FormFieldOptions): FormField {
  const error = createElement('p', { class: 'error', id: `${input.id}-error` });

  function setInvalid(isInvalid: boolean): void {
    input.setAttribute('aria-invalid', String(isInvalid));
    error.textContent = isInvalid ? options.errorText : '';
  }

  input.value = options.value;
  input.required = true;
  input.setAttribute('aria-describedby', error.id);
  input.addEventListener('input', () => {
    setInvalid(false);
    options.onInput(input.value);
  });

  const label = createElement('label', { for: input.id }, options.label);
  return { element: createElement('div', { class: 'field' }, label, input, error), input, setInvalid };
}
