/** Safe to repeat, to interrupt, and to run while the backend is in use. */
export interface Migration {
  title: string;
  /** Answers how many records it changed. */
  run(): Promise<number>;
}
