import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Message } from '@/components/Message';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { characterCount } from '@/domain/problems';
import { TYPE_RULES } from '@/domain/promptTypes';
import { useServices } from '@/state/context';
import { HOLD_MS } from '@/state/useAnswer';

import { useMainField } from './fieldChain';
import type { ControlProps } from './types';

const COUNT_SHOWN_FROM = 0.9;

type Props = Omit<ControlProps<string>, 'date'> & TextInputProps & { limit: number };

/** It has no maxLength, which would cut a long paste without a word. */
export function AnswerTextField({ prompt, answer, limit, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { format, view } = useServices();
  const text = answer.value ?? '';
  const problem = TYPE_RULES[prompt.type].problem?.(text, prompt);
  const nearLimit = !problem && text.length >= limit * COUNT_SHOWN_FROM;
  return (
    <>
      <TextField
        ref={useMainField(prompt.id)}
        multiline
        label={prompt.label}
        placeholder={t('fields.write')}
        value={text}
        invalid={Boolean(problem)}
        onChangeText={(typed) => answer.change(typed)}
        onFocus={() => view.holdFor(HOLD_MS.typing)}
        onBlur={answer.finish}
        {...props}
      />
      <Message text={problem && `${format.problem(problem)} ${t('fields.keptAside')}`} />
      {nearLimit && (
        <Text variant="caption" tone="muted">
          {t('fields.characters', {
            used: format.number(characterCount(text), null),
            limit: format.number(limit, null),
          })}
        </Text>
      )}
    </>
  );
}
