// A missing prerequisite. The message says what to start or set, so it has no stack trace.
export class SetupError extends Error {
  constructor(message) {
    super(message);
    this.stack = message;
  }
}

export function exitOnSetupError(error) {
  if (!(error instanceof SetupError)) {
    throw error;
  }
  console.error(error.message);
  process.exit(1);
}
