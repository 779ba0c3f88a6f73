import { ChatApiError } from './chatApi.ts';
import { createElement, createIcon } from './dom.ts';
import { createFormField, type FormField } from './formField.ts';
import { createRandomId } from './visitorStore.ts';
import { MAX_MESSAGE_LENGTH, type WidgetContext } from './widgetContext.ts';

/** The first view: the visitor's name and message, and the choice between "Text me" and "Chat here". */
export function createStartForm(context: WidgetContext, onStarted: () => void): HTMLElement {
  const { api, store, profile, language, text } = context;
  const { nameField, phoneField, messageField } = createFields(context);
  const textOption = createElement('input', { type: 'radio', name: 'replyMethod' });
  const chatOption = createElement('input', { type: 'radio', name: 'replyMethod' });
  const consent = createElement('p', { class: 'consent' }, text.consent(profile.dealershipName));
  const formError = createElement('p', { class: 'error', role: 'alert' });
  const submitButton = createElement('button', { class: 'button' });
  // Resubmitting unchanged input reuses the id, so a lost response does not store the message twice.
  let clientMessageId = createRandomId();

  function renderControls(isSending = false): void {
    phoneField.element.hidden = consent.hidden = !textOption.checked;
    submitButton.disabled = isSending;
    const idleLabel = textOption.checked ? text.send : text.startChat;
    submitButton.textContent = isSending ? text.sending : idleLabel;
  }

  function showRequestError(error: unknown): void {
    const apiError = error instanceof ChatApiError ? error : undefined;
    if (apiError?.invalidFields.includes('phone')) markInvalid([phoneField]);
    else formError.textContent = apiError?.status === 429 ? text.rateLimitError : text.sendError;
  }

  async function submitForm(): Promise<void> {
    const emptyFields = [nameField, phoneField, messageField].filter(
      (field) => !field.element.hidden && field.input.value.trim() === '',
    );
    if (emptyFields.length > 0) return markInvalid(emptyFields);

    const phone = textOption.checked ? phoneField.input.value : undefined;
    const message = { clientMessageId, body: messageField.input.value };
    formError.textContent = '';
    renderControls(true);
    try {
      await api.startChat({ name: nameField.input.value, phone, language, message });
      store.updateState({ view: phone ? 'textConfirmation' : 'chat', draft: '' });
      onStarted();
    } catch (error) {
      renderControls();
      showRequestError(error);
    }
  }

  const form = createElement(
    'form',
    { class: 'start-form', novalidate: '' },
    createElement('h3', { tabindex: '-1', autofocus: '' }, text.heading),
    profile.canText &&
      createElement(
        'div',
        { class: 'reply-methods', role: 'radiogroup', 'aria-label': text.replyMethod },
        createElement('label', {}, textOption, createIcon('mobile'), text.textMe),
        createElement('label', {}, chatOption, createIcon('chat'), text.chatHere),
      ),
    nameField.element,
    phoneField.element,
    messageField.element,
    consent,
    formError,
    submitButton,
  );
  form.addEventListener('input', () => {
    clientMessageId = createRandomId();
    renderControls(submitButton.disabled);
  });
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void submitForm();
  });

  textOption.checked = profile.canText;
  renderControls();
  return form;
}

function createFields({
  store,
  text,
}: WidgetContext): Record<'nameField' | 'phoneField' | 'messageField', FormField> {
  return {
    nameField: createFormField(
      createElement('input', { id: 'name', autocomplete: 'name', maxlength: '80' }),
      {
        label: text.name,
        errorText: text.nameError,
        value: store.state.name,
        onInput: (name) => store.updateState({ name }),
      },
    ),
    phoneField: createFormField(
      createElement('input', { id: 'phone', type: 'tel', autocomplete: 'tel', maxlength: '40' }),
      {
        label: text.phone,
        errorText: text.phoneError,
        value: store.state.phone,
        onInput: (phone) => store.updateState({ phone }),
      },
    ),
    messageField: createFormField(
      createElement('textarea', { id: 'message', rows: '3', maxlength: MAX_MESSAGE_LENGTH }),
      {
        label: text.message,
        errorText: text.messageError,
        value: store.state.draft,
        onInput: (draft) => store.updateState({ draft }),
      },
    ),
  };
}

function markInvalid(fields: FormField[]): void {
  for (const field of fields) field.setInvalid(true);
  fields[0]?.input.focus();
}
