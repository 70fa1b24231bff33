import type { PromptType } from '../records';
import { checklist } from './checklist';
import { counter } from './counter';
import { dailyQuestion } from './dailyQuestion';
import { line } from './line';
import { multiSelect } from './multiSelect';
import { number } from './number';
import { paragraph } from './paragraph';
import { photo } from './photo';
import type { PromptTypeRules } from './rules';
import { singleSelect } from './singleSelect';
import { slider } from './slider';
import { stopwatch } from './stopwatch';
import { task } from './task';
import { time } from './time';
import { yesNo } from './yesNo';

export const TYPE_RULES: Record<PromptType, PromptTypeRules> = {
  paragraph,
  line,
  number,
  slider,
  yesNo,
  singleSelect,
  multiSelect,
  checklist,
  time,
  counter,
  photo,
  stopwatch,
  dailyQuestion,
  task,
};

export const PROMPT_TYPES = Object.keys(TYPE_RULES) as PromptType[];
