import { SESSIONS } from '@/domain/days';
import { promptOrderId } from '@/domain/ids';
import { definitionProblems, retyped } from '@/domain/prompts';
import type { Prompt, RepeatRule, Stamped } from '@/domain/records';
import { dailyFrom } from '@/domain/repeat';

import type { BackupFile, FilePrompt, FileRule, Records } from '../file';
import { keepLater, realDate, refuserOf, stampOf, timeOf, type Refuse } from './checks';

function ruleOf({ kind, weekdays, everyN, startDate }: FileRule, refuse: Refuse): RepeatRule {
  if (kind === 'everyN' && !everyN) refuse('repeat.everyN', undefined, { code: 'missing' });
  const daily = dailyFrom(realDate(startDate, 'repeat.startDate', refuse));
  return { ...daily, kind, weekdays: weekdays ?? [], everyN: everyN ?? daily.everyN };
}

function promptOf(given: FilePrompt, exportedAt: string, refuse: Refuse): Stamped<Prompt> {
  const createdAt = given.createdAt ?? exportedAt;
  const asGiven: Prompt = {
    id: given.id.toLowerCase(),
    session: given.session,
    type: given.type,
    label: given.label,
    removed: given.removed,
    options: given.options ?? [],
    sliderMin: given.sliderMin ?? null,
    sliderMax: given.sliderMax ?? null,
    sliderStep: given.sliderStep ?? null,
    unit: given.unit ?? null,
    goal: given.goal ?? null,
    healthSource: given.healthSource ?? null,
    repeat: given.repeat ? ruleOf(given.repeat, refuse) : null,
    pastRepeats: (given.pastRepeats ?? []).map(({ rule, until }) => ({
      rule: ruleOf(rule, refuse),
      until,
    })),
    removedPeriods: (given.removedPeriods ?? []).map(({ from, until = null }) => ({ from, until })),
    createdAt: timeOf(createdAt),
  };
  const prompt = retyped(asGiven, given.type, createdAt.slice(0, 'YYYY-MM-DD'.length));
  for (const [field, problem] of Object.entries(definitionProblems(prompt))) {
    if (problem) refuse(field, prompt[field as keyof Prompt], problem);
  }
  return { ...prompt, ...stampOf(given) };
}

export function promptsOf(file: BackupFile): Pick<Records, 'prompts' | 'promptOrders'> {
  const prompts = new Map<string, Stamped<Prompt>>();
  file.prompts.forEach((given, index) => {
    const refuse = refuserOf('prompts', index);
    keepLater(prompts, promptOf(given, file.exportedAt, refuse), refuse);
  });
  const ordered = [...file.prompts].sort((a, b) => a.order - b.order);
  const ids = [...new Set(ordered.map(({ id }) => id.toLowerCase()))];
  const promptOrders = SESSIONS.map((session) => ({
    id: promptOrderId(session),
    session,
    promptIds: ids.filter((id) => prompts.get(id)?.session === session),
    ...stampOf({ updatedAt: file.orderUpdatedAt?.[session] }),
  }));
  return { prompts: [...prompts.values()], promptOrders };
}
