export const settings = {
  journal: 'Journal',
  dayEndsAt: 'Day ends at',
  midnight: 'Midnight',
};
