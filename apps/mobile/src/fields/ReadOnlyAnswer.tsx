import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '@/components/StoredPhoto';
import { Text } from '@/components/Text';
import { answerText } from '@/domain/answers';
import type { ChecklistItem, Entry, PromptDefinition } from '@/domain/records';
import { useServices } from '@/state/context';

import { carriedNote } from './checklist/carriedNote';
import { TickRow } from './TickRow';

/** An answer for reading, in the form of the type that it was written under. */
export function ReadOnlyEntry({
  prompt,
  entry,
}: {
  prompt: PromptDefinition;
  entry: Entry;
}): ReactElement {
  const { format } = useServices();
  if (entry.type === 'photo')
    return <StoredPhoto photoId={String(entry.value)} label={prompt.label} />;
  return (
    <>
      {entry.question !== null && <Text variant="strong">{entry.question}</Text>}
      <Text selectable>{answerText(prompt, entry, format)}</Text>
    </>
  );
}

export function ReadOnlyItems({ items }: { items: readonly ChecklistItem[] }): ReactElement {
  const { format } = useServices();
  return (
    <View>
      {items.map((item) => (
        <TickRow key={item.id} text={item.text} done={item.done} note={carriedNote(item, format)} />
      ))}
    </View>
  );
}
