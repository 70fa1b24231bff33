import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet/Sheet';
import { PROMPT_TYPES } from '@/domain/promptTypes';
import type { PromptType } from '@/domain/records';
import { FIELDS } from '@/fields';

type Props = { current?: PromptType; onChoose: (type: PromptType) => void; onClosed: () => void };

export function TypeSheet({ current, onChoose, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('questions.chooseType')} onClosed={onClosed}>
      {(close) =>
        PROMPT_TYPES.map((type) => (
          <Row
            key={type}
            icon={FIELDS[type].icon}
            label={t(`promptTypes.${type}`)}
            detail={t(`questions.purposes.${type}`)}
            onPress={() => close(() => onChoose(type))}
          >
            {type === current && <Icon name="check" tone="accent" />}
          </Row>
        ))
      }
    </Sheet>
  );
}
