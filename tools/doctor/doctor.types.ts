export interface Finding {
  found: string;
  /** What the operator should do; none when all is well. */
  mend?: string;
}

/** It may only read. */
export type Examination = () => Promise<Finding>;
