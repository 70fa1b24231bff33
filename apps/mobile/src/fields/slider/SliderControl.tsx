import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, WrappingRow } from '@/components/Chip';
import { Message } from '@/components/Message';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { nearestStop, scaleOf, stopsUpTo } from '@/domain/promptTypes/slider';
import { useServices } from '@/state/context';
import { SPACE } from '@/theme';

import { fieldStyles } from '../styles';
import type { ControlProps } from '../types';
import { useAnswerNumber } from '../useAnswerNumber';
import { Track } from './Track';

const MOST_TAP_TARGETS = 7;

export function SliderControl(props: ControlProps<number>): ReactElement {
  const { prompt, answer } = props;
  const { t } = useTranslation();
  const { format } = useServices();
  const { field, message, reset } = useAnswerNumber(props);
  const scale = scaleOf(prompt);
  const stops = stopsUpTo(MOST_TAP_TARGETS, scale);
  const name = (value: number): string => format.number(value, null);

  function choose(value: number | null): void {
    reset();
    answer.choose(value);
  }

  function drag(position: number): void {
    reset();
    answer.change(nearestStop(position, scale));
  }

  const end = (value: number): ReactElement | null =>
    stops ? null : (
      <Text variant="caption" tone="muted">
        {name(value)}
      </Text>
    );

  return (
    <>
      <View style={fieldStyles.row}>
        <TextField {...field} style={[fieldStyles.figure, fieldStyles.centred, styles.value]} />
        {end(scale.min)}
        <Track
          label={prompt.label}
          scale={scale}
          value={answer.value}
          spokenValue={answer.value === null ? t('card.notAnswered') : name(answer.value)}
          onDrag={drag}
          onRelease={(position) => choose(nearestStop(position, scale))}
        />
        {end(scale.max)}
      </View>
      <Message text={message} />
      {stops && (
        <WrappingRow>
          {stops.map((stop) => (
            <Chip
              key={stop}
              role="radio"
              label={name(stop)}
              checked={stop === answer.value}
              onPress={() => choose(stop === answer.value ? null : stop)}
              style={styles.stop}
            />
          ))}
        </WrappingRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { width: '28%', paddingHorizontal: SPACE.xs },
  stop: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
