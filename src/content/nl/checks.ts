import type { checks as english } from '../en/checks';

export const checks: typeof english = {};
