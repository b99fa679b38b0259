// isPermanent is true when the same request would fail again.
export class TranslationError extends Error {
  constructor(message, { isPermanent = false } = {}) {
    super(message);
    this.name = 'TranslationError';
    this.isPermanent = isPermanent;
  }
}
