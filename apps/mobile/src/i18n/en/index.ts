import * as common from './common';
import * as launch from './launch';
import * as reminders from './reminders';
import * as settings from './settings';
import * as today from './today';

export const en = {
  ...common,
  ...launch,
  ...reminders,
  ...settings,
  ...today,
};
