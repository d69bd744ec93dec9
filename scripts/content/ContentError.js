/** A fault in what the build was given. Its message says all, so it is shown without a stack. */
export class ContentError extends Error {}
