import { HttpError } from '../../http/errors';

const STATUS_CODES = { quotaExceeded: 429, invalid: 502, unavailable: 503 };

export type ModelErrorCode = keyof typeof STATUS_CODES;

/** `message` is logged, so it never contains text from a prompt or a reply. */
export class ModelError extends HttpError {
  constructor(
    override readonly code: ModelErrorCode,
    message: string,
  ) {
    super(STATUS_CODES[code], code, message);
  }
}

export class QuotaExceededError extends ModelError {
  constructor() {
    super('quotaExceeded', 'Daily lookup limit reached');
  }
}
