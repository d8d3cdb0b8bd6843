import { HttpError } from '../http/errors';

export class UnauthorizedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class AccountDeletedError extends HttpError {
  constructor(deletedUserId: string) {
    super(410, 'accountDeleted', 'The account has been deleted', { deletedUserId });
  }
}
