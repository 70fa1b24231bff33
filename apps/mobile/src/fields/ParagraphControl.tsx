import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TEXT_LIMITS } from '@/domain/problems';
import { SIZE, SPACE } from '@/theme';

import { AnswerTextField } from './AnswerTextField';
import type { ControlProps } from './types';

export function ParagraphControl({ prompt, answer }: ControlProps<string>): ReactElement {
  return (
    <AnswerTextField
      prompt={prompt}
      answer={answer}
      limit={TEXT_LIMITS.paragraph}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { minHeight: SIZE.touch + SPACE.xl } });
