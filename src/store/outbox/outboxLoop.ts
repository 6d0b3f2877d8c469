import type { Loop } from '../store.types';

export const outboxLoop: Loop = () => () => {};
