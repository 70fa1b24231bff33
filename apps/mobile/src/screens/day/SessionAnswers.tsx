import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RereadAnswer } from '@/application/reread';
import { Card } from '@/components/Card';
import { SessionHeading } from '@/components/SessionHeading';
import { Text } from '@/components/Text';
import { fits } from '@/domain/answers';
import type { Session } from '@/domain/days';
import { WrittenAs } from '@/fields/card/OtherAnswers';
import { ReadOnlyEntry, ReadOnlyItems } from '@/fields/ReadOnlyAnswer';
import { SPACE, themedStyles } from '@/theme';

function Answer({ prompt, entries, items }: RereadAnswer): ReactElement {
  const { t } = useTranslation();
  const notes = [
    prompt.removed && t('day.removed'),
    entries[0]?.source === 'health' && t('card.fromHealth'),
  ].filter(Boolean);
  return (
    <>
      <Text variant="label" tone="muted" level={3}>
        {prompt.label}
        {notes.length > 0 && (
          <Text variant="caption" tone="muted">
            {['', ...notes].join(' · ')}
          </Text>
        )}
      </Text>
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          {!fits(prompt, entry) && <WrittenAs type={entry.type} />}
          <ReadOnlyEntry prompt={prompt} entry={entry} />
        </Fragment>
      ))}
      {items.length > 0 && prompt.type !== 'checklist' && <WrittenAs type="checklist" />}
      {items.length > 0 && <ReadOnlyItems items={items} />}
    </>
  );
}

type Props = { session: Session; answers: RereadAnswer[] };

export function SessionAnswers({ session, answers }: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SessionHeading session={session} style={styles.heading} />
      <Card rows>
        {answers.map((answer, index) => (
          <View
            key={answer.prompt.id}
            role="group"
            aria-label={answer.prompt.label}
            style={[styles.answer, index > 0 && styles.ruled]}
          >
            <Answer {...answer} />
          </View>
        ))}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { marginTop: SPACE.sm },
  answer: { paddingVertical: SPACE.md, gap: SPACE.xs },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
