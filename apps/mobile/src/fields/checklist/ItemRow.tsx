import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteItem, moveItem, toggleItem } from '@/application/checklists';
import { MenuButton } from '@/components/sheet/MenuButton';
import type { ChecklistItem } from '@/domain/records';
import { useServices } from '@/state/context';

import { TickRow } from '../TickRow';
import { carriedNote } from './carriedNote';
import { ItemField } from './ItemField';
import type { ItemTexts } from './useItemTexts';

type Props = { item: ChecklistItem; texts: ItemTexts; isFirst: boolean; isLast: boolean };

export function ItemRow({ item, texts, isFirst, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  const { journal, autosave, notices, format } = useServices();
  // The text from before the edit, which an emptied field falls back to.
  const [editing, setEditing] = useState<string | null>(null);

  function remove(): void {
    autosave.act(async () =>
      notices.offerUndo(t('fields.itemDeleted'), await deleteItem(journal, item.id))
    );
  }

  if (editing !== null) {
    return (
      <ItemField
        autoFocus
        icon="pencil-outline"
        label={t('fields.itemText')}
        startingText={editing}
        onType={(text) => texts.type(item.id, text.trim() === '' ? editing : text)}
        onLeave={texts.finish}
        onDone={(text) => {
          texts.finish();
          setEditing(null);
          if (text.trim() === '') remove();
        }}
      />
    );
  }

  const move = (places: number) => () => autosave.act(() => moveItem(journal, item, places));
  return (
    <View style={styles.row}>
      <TickRow
        text={item.text}
        done={item.done}
        note={carriedNote(item, format)}
        onToggle={() => autosave.act(() => toggleItem(journal, item))}
      />
      {!item.standing && (
        <MenuButton
          label={t('fields.itemMenu', { text: item.text })}
          title={item.text}
          actions={[
            {
              label: t('fields.editItem'),
              icon: 'pencil-outline',
              run: () => setEditing(item.text),
            },
            !isFirst && { label: t('common.moveUp'), icon: 'arrow-up', run: move(-1) },
            !isLast && { label: t('common.moveDown'), icon: 'arrow-down', run: move(1) },
            { label: t('fields.deleteItem'), icon: 'trash-can-outline', danger: true, run: remove },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
