import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELDS } from '@/fields';

import { ShortFields, SIGNED_NUMBER } from './FormField';
import { OptionList } from './OptionList';
import { RepeatSettings } from './RepeatSettings';
import type { FormState } from './usePromptForm';

type Props = { state: FormState; isNew: boolean };

export function TypeSettings({ state, isNew }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { options } = FIELDS[state.form.type];
  const placeholder = t('editor.optional');
  switch (options) {
    case undefined:
      return null;
    case 'unitAndGoal':
      return (
        <ShortFields
          state={state}
          fields={[
            { name: 'unit', placeholder, autoCapitalize: 'none', autoCorrect: false },
            { name: 'goal', placeholder, keyboardType: 'decimal-pad' },
          ]}
        />
      );
    case 'scale':
      return (
        <ShortFields
          state={state}
          fields={[
            { name: 'sliderMin', keyboardType: SIGNED_NUMBER },
            { name: 'sliderMax', keyboardType: SIGNED_NUMBER },
            { name: 'sliderStep', keyboardType: 'decimal-pad' },
          ]}
        />
      );
    case 'repeat':
      return <RepeatSettings state={state} isNew={isNew} />;
    case 'choices':
    case 'standingItems':
    case 'questions':
      return <OptionList state={state} kind={options} />;
  }
}
