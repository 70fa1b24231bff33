export const reminders = {
  title: 'Reminders',
  switch: { morning: 'Morning reminder', night: 'Night reminder' },
  time: { morning: 'Morning reminder time', night: 'Night reminder time' },
  text: { morning: 'A moment for your morning page?', night: 'How was your day?' },
  skipped: 'A reminder is skipped once you have written in that session.',
  needsPhone: 'Reminders need the phone app',
  whyPhone: 'A browser cannot remind you while it is closed.',
};
