/** A fault in a user's file, worded for them: "line N: cause". */
export class FileError extends Error {}

/** The file is of another kind than its reader takes. */
export class FormatError extends FileError {}

export const lineError = (line: number, cause: string) =>
  new FileError(`line ${line}: ${cause}`);
