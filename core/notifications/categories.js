const PAUSE_ACTION = { id: 'pause', title: 'I’m inside' };

export const NOTIFICATION_CATEGORIES = {
  prompt: {
    label: 'Still outside?',
    actions: [{ id: 'reapply', title: 'Reapply now' }, PAUSE_ACTION, { id: 'confirm', title: 'Yes' }],
  },
  reminder: { label: 'Reapply reminders', actions: [{ id: 'reapply', title: 'Reapply' }, PAUSE_ACTION] },
  uvAlert: { label: 'UV alerts', actions: [] },
  test: { label: 'Test reminders', actions: [] },
};
