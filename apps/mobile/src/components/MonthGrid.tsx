import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { weeksOfMonth, type LocalDate } from '@/domain/days';
import { useServices, useToday } from '@/state/context';
import { RADIUS, SIZE, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** Any day of the month. */
  month: LocalDate;
  selected?: LocalDate;
  written?: ReadonlySet<LocalDate>;
  canChoose: (date: LocalDate) => boolean;
  onChoose: (date: LocalDate) => void;
};

export function MonthGrid({ month, selected, written, canChoose, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const { format } = useServices();
  const today = useToday();
  const styles = useStyles();

  function dayCell(date: LocalDate): ReactElement {
    const name = format.date(date, 'full');
    const marked = written?.has(date) ?? false;
    const ink = date === selected ? 'onAccent' : marked ? 'accent' : 'text';
    return (
      <Touchable
        key={date}
        label={marked ? t('common.written', { date: name }) : name}
        disabled={!canChoose(date)}
        onPress={() => onChoose(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            marked && styles.written,
            date === today && styles.today,
            date === selected && styles.selected,
          ]}
        >
          <Text
            variant={marked ? 'strong' : 'body'}
            tone={ink}
            numberOfLines={1}
            maxFontSizeMultiplier={1.6}
          >
            {Number(date.slice(-2))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {format.week.map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" style={styles.weekday}>
            {format.weekday(weekday, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month, format.locale.firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((date, column) =>
            date ? dayCell(date) : <View key={column} style={styles.cell} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  day: {
    minWidth: SIZE.day,
    minHeight: SIZE.day,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  written: { backgroundColor: colors.accentWash },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));
