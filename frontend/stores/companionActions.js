export function createCompanionActions() {
  return { connectCompanions: () => {}, publishTimeline: async () => {} };
}
