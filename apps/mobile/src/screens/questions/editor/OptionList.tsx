import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Message } from '@/components/Message';
import { MenuButton } from '@/components/sheet/MenuButton';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { moved } from '@/domain/lists';
import { withOptionText, type OptionRow, type OptionRows } from '@/domain/promptForm';
import { SPACE } from '@/theme';

import { Hint, Titled } from './FormField';
import type { FormState } from './usePromptForm';

type ListKind = 'choices' | 'standingItems' | 'questions';

type FieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

/** It has several lines, as a single-line field would run a pasted list together. */
function OptionField(props: FieldProps): ReactElement {
  return (
    <TextField
      {...props}
      multiline
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => props.onChangeText(`${props.value}\n`)}
      style={styles.field}
    />
  );
}

type RowProps = {
  row: OptionRow;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onChange: (change: (rows: OptionRows) => OptionRows) => void;
  onReturn: () => void;
};

const ListedOption = memo(function ListedOption(props: RowProps): ReactElement {
  const { row, name, isFirst, isLast, onChange, onReturn } = props;
  const { t } = useTranslation();
  const title = row.text.trim() || name;
  const move = (places: number): void => onChange((rows) => moved(rows, rows.indexOf(row), places));
  return (
    <View style={styles.row}>
      <OptionField
        label={name}
        value={row.text}
        onChangeText={(text) => {
          onChange((rows) => withOptionText(rows, row.key, text));
          if (text.endsWith('\n')) onReturn();
        }}
      />
      <MenuButton
        label={t('card.menu', { label: title })}
        title={title}
        actions={[
          !isFirst && { label: t('common.moveUp'), icon: 'arrow-up', run: () => move(-1) },
          !isLast && { label: t('common.moveDown'), icon: 'arrow-down', run: () => move(1) },
          {
            label: t('editor.removeOption'),
            icon: 'trash-can-outline',
            danger: true,
            run: () => onChange((rows) => rows.filter(({ key }) => key !== row.key)),
          },
        ]}
      />
    </View>
  );
});

export function OptionList({ state, kind }: { state: FormState; kind: ListKind }): ReactElement {
  const { t } = useTranslation();
  const { form, change, messageFor } = state;
  const nextField = useRef<TextInput>(null);
  const changeRows = useCallback<RowProps['onChange']>(
    (changed) => change(({ options }) => ({ options: changed(options) })),
    [change]
  );
  const focusNext = useCallback(() => nextField.current?.focus(), []);
  const listed = form.options.slice(0, -1);
  const next = form.options.at(-1);
  const add = t(`editor.lists.${kind}.add`);
  const message = messageFor('options');
  const typeNext = (text: string): void =>
    next && changeRows((rows) => withOptionText(rows, next.key, text));

  return (
    <Titled title={t(`editor.lists.${kind}.title`)}>
      {listed.map((row, index) => (
        <ListedOption
          key={row.key}
          row={row}
          name={t(`editor.lists.${kind}.item`, { position: index + 1 })}
          isFirst={index === 0}
          isLast={index === listed.length - 1}
          onChange={changeRows}
          onReturn={focusNext}
        />
      ))}
      <View style={styles.row}>
        <OptionField
          ref={nextField}
          label={add}
          placeholder={add}
          value={next?.text ?? ''}
          invalid={message !== null}
          onChangeText={typeNext}
        />
        <IconButton
          icon="plus"
          tone="accent"
          label={t('editor.addToList')}
          onPress={() => {
            typeNext(`${next?.text}\n`);
            focusNext();
          }}
          style={styles.add}
        />
      </View>
      <Message text={message} />
      <Hint text={t(`editor.lists.${kind}.hint`)} />
    </Titled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1 },
  add: { marginEnd: -SPACE.md },
});
