import type { suggestion as english } from '../en/suggestion';

export const suggestion: typeof english = {};
