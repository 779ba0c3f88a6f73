import { ApiError } from '../../errors.ts';

const MESSAGES_BY_CODE = {
  call_ended: 'This call has ended.',
  call_taken: 'This call was already answered.',
  already_in_call: "You're already on a call.",
  customer_in_call: 'This customer is already on a call.',
};

/** The action does not fit the present state of a call. */
export class CallConflictError extends ApiError {
  constructor(code: keyof typeof MESSAGES_BY_CODE) {
    super(409, code, MESSAGES_BY_CODE[code]);
  }
}
