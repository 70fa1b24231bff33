import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listOn, newItem } from '@/domain/checklists';
import { useServices } from '@/state/context';
import { SPACE } from '@/theme';

import { useMainField } from '../fieldChain';
import type { ControlProps } from '../types';
import { ItemField } from './ItemField';
import { ItemRow } from './ItemRow';
import { useItemTexts } from './useItemTexts';

export function ChecklistControl({ prompt, date, answer }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const { journal } = useServices();
  const texts = useItemTexts({ prompt, date });
  // The item in the add field is saved under this id, and joins the rows when it is done.
  const [nextId, setNextId] = useState(journal.newId);

  const stored = listOn(prompt, date, answer.stored.items);
  const unwritten = Object.keys(texts.unsaved)
    .filter((id) => !stored.some((item) => item.id === id))
    .map((id) => newItem({ id, promptId: prompt.id, date, text: '', order: 0 }));
  const rows = [...stored, ...unwritten]
    .map((item) => ({ ...item, text: texts.unsaved[item.id]?.trim() ?? item.text }))
    .filter(({ id, text }) => id !== nextId && text !== '');
  const movable = rows.filter(({ standing }) => !standing);

  return (
    <View style={styles.list}>
      {rows.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          texts={texts}
          isFirst={item === movable[0]}
          isLast={item === movable.at(-1)}
        />
      ))}
      <ItemField
        ref={useMainField(prompt.id)}
        icon="plus"
        label={t('fields.addItem')}
        placeholder={t('fields.addItem')}
        startingText=""
        onType={(text) => texts.type(nextId, text)}
        onLeave={texts.finish}
        onDone={() => {
          texts.finish();
          setNextId(journal.newId());
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.xs } });
