/** A failure that whoever runs the command can cure. Its message says how, and is shown without a stack. */
export class SetupError extends Error {}
