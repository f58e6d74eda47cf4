/** An expected refusal. Its `message` is written for the builder and is shown as it is. */
export class UserFacingError extends Error {
  constructor(message: string, options?: { cause: unknown }) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}
