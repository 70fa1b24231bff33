import * as common from './common';
import * as launch from './launch';
import * as settings from './settings';
import * as today from './today';

export const en = {
  ...common,
  ...launch,
  ...settings,
  ...today,
};
