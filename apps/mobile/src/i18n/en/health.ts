export const health = {
  title: 'Health',
  switch: 'Connect Health',
  about: {
    healthKit: 'Fills in sleep, steps and exercise from Apple Health. Read-only.',
    healthConnect: 'Fills in sleep, steps and exercise from Health Connect. Read-only.',
    none: 'Needs the phone app',
  },
  denied: 'Health access was not allowed; you can change it in system settings.',
  unavailable: {
    healthKit: 'Apple Health is not available on this device.',
    healthConnect: 'Health Connect is missing or out of date. Install or update it, and try again.',
    none: 'A browser cannot read sleep, steps or exercise. You can still type them in yourself.',
  },
  hiddenRefusal:
    'Nothing filled in? iOS does not tell apps when access is refused. Check it in system settings, under Privacy & Security, Health.',
  failed: 'Health could not be read: {{cause}}',
  linked: 'Linked questions',
  noneLinked: 'None yet. Edit a number or time question, and choose what Health fills it with.',
};
