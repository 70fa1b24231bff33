import type { LocalDate } from './days';
import { readNumber } from './numbers';
import type { Problem } from './problems';
import type { Renames } from './promptEdits';
import { definitionProblems, retyped } from './prompts';
import { MOST_OPTIONS } from './promptTypes/rules';
import type { PromptDefinition, RepeatRule } from './records';
import { dailyFrom } from './repeat';

/** The groups of settings that the prompt editor can show. */
export type EditorOptions =
  'unitAndGoal' | 'scale' | 'choices' | 'standingItems' | 'questions' | 'repeat';

export type NumberName = 'sliderMin' | 'sliderMax' | 'sliderStep' | 'goal' | 'everyN';

/** `saved` is the option's text in the journal, by which a rename is told from a new option. */
export type OptionRow = { key: number; text: string; saved: string | null };

/** The last row is the field for the next option, so what is being typed is in the list already. */
export type OptionRows = readonly OptionRow[];

/** A prompt as it stands in the editor, with its numbers still as typed. */
export type PromptForm = Pick<PromptDefinition, 'label' | 'session' | 'type' | 'healthSource'> &
  Record<NumberName | 'unit', string> & { options: OptionRows; repeat: RepeatRule };

export type FormProblems = Partial<Record<keyof PromptDefinition | NumberName, Problem | null>>;

type FormReading = { definition: PromptDefinition; problems: FormProblems };

export function formOf(
  prompt: PromptDefinition,
  today: LocalDate,
  write: (value: number) => string
): PromptForm {
  const { label, session, type, healthSource } = prompt;
  const text = (value: number | null): string => (value === null ? '' : write(value));
  const scale = retyped(prompt, 'slider', today);
  const repeat = prompt.repeat ?? dailyFrom(today);
  return {
    label,
    session,
    type,
    healthSource,
    repeat,
    unit: prompt.unit ?? '',
    goal: text(prompt.goal),
    sliderMin: text(scale.sliderMin),
    sliderMax: text(scale.sliderMax),
    sliderStep: text(scale.sliderStep),
    everyN: text(repeat.everyN),
    options: [...prompt.options, null].map((saved, key) => ({ key, text: saved ?? '', saved })),
  };
}

function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Sets a row's text. Each line of it becomes a row, and the field for the next is left empty. */
export function withOptionText(rows: OptionRows, key: number, text: string): OptionRows {
  const lines = linesOf(text);
  // A paste beyond the limit stays in its field, where it is refused and can be taken back.
  if (!/[\r\n]/.test(text) || (lines.length > 1 && rows.length + lines.length > MOST_OPTIONS + 1)) {
    return rows.map((row) => (row.key === key ? { ...row, text } : row));
  }
  const nextKey = Math.max(...rows.map((row) => row.key)) + 1;
  const added = lines.map((line, index) => ({ key: nextKey + index, text: line, saved: null }));
  return rows.flatMap((row) => {
    if (row.key !== key) return row;
    return row === rows.at(-1)
      ? [...added, { ...row, text: '' }]
      : [{ ...row, text: lines[0] ?? '' }, ...added.slice(1)];
  });
}

export function renamesIn(rows: OptionRows): Renames {
  return new Map(
    rows.flatMap(({ saved, text }): [string, string][] => {
      const renamed = text.trim();
      return saved === null || renamed === '' || renamed === saved.trim() ? [] : [[saved, renamed]];
    })
  );
}

/** Reads the settings that are on screen. Those of other types stay as they are in `prompt`. */
export function readForm(
  form: PromptForm,
  shown: EditorOptions | undefined,
  prompt: PromptDefinition,
  decimalMark: string
): FormReading {
  const unreadable: FormProblems = {};

  function number(name: NumberName): number | null {
    const reading = readNumber(form[name], decimalMark);
    if ('problem' in reading) unreadable[name] = reading.problem;
    return reading.kind === 'number' ? reading.value : null;
  }

  function settings(): Partial<PromptDefinition> {
    switch (shown) {
      case undefined:
        return {};
      case 'unitAndGoal':
        return { unit: form.unit.trim() || null, goal: number('goal') };
      case 'scale':
        return {
          sliderMin: number('sliderMin'),
          sliderMax: number('sliderMax'),
          sliderStep: number('sliderStep'),
        };
      case 'repeat': {
        const { repeat } = form;
        const everyN = repeat.kind === 'everyN' ? (number('everyN') ?? 0) : repeat.everyN;
        return { repeat: { ...repeat, everyN } };
      }
      case 'choices':
      case 'standingItems':
      case 'questions':
        return {
          options: form.options.flatMap(({ text, saved }) =>
            text === saved ? text : linesOf(text)
          ),
        };
    }
  }

  const { session, type, healthSource } = form;
  const label = linesOf(form.label).join(' ');
  const definition = { ...prompt, label, session, type, healthSource, ...settings() };
  return { definition, problems: { ...definitionProblems(definition), ...unreadable } };
}
