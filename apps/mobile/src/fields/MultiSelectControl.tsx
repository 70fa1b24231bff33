import type { ReactElement } from 'react';

import { Chip, WrappingRow } from '@/components/Chip';

import type { ControlProps } from './types';

export function MultiSelectControl({ prompt, answer }: ControlProps<string[]>): ReactElement {
  const chosen = answer.value ?? [];
  // An answer outlives the deletion of its option.
  const options = [...new Set([...prompt.options, ...chosen])];

  function toggle(toggled: string): void {
    const next = options.filter((option) => chosen.includes(option) !== (option === toggled));
    answer.choose(next.length > 0 ? next : null);
  }

  return (
    <WrappingRow>
      {options.map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={option}
          checked={chosen.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </WrappingRow>
  );
}
