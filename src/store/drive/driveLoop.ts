import type { Loop } from '../store.types';

export const driveLoop: Loop = () => () => {};
