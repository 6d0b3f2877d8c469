/** Most urgent first. */
export const QUEUE_STATES = [
  'failed',
  'refused',
  'unsaved',
  'pending',
] as const;

export const QUEUE_LOOKS = {
  failed: { accent: 'danger', icon: 'sync-problem' },
  refused: { accent: 'danger', icon: 'block' },
  unsaved: { accent: 'caution', icon: 'warning-amber' },
  pending: { accent: 'caution', icon: 'schedule' },
} as const;
