import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreMode } from '@/application/backup/restore';
import { QuestionSheet } from '@/components/sheet/QuestionSheet';
import { useServices } from '@/state/context';

import type { FileWork } from './useFileWork';
import { WorkRow } from './WorkRow';

type Question = { text: string; answer: (mode: RestoreMode | null) => void };

export function RestoreRow({ work }: { work: FileWork }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [question, setQuestion] = useState<Question | null>(null);
  const ask = (text: string): Promise<RestoreMode | null> =>
    new Promise((answer) => setQuestion({ text, answer }));

  async function chooseAndRestore(): Promise<void> {
    const files = await services.ports.fileExchange.choose();
    const [first, ...others] = files;
    if (!first) return;
    await work.run('restore', ({ restore }, progress) =>
      restore(services, [first, ...others], ask, progress)
    );
    files.forEach((file) => file.discard());
  }

  return (
    <>
      <WorkRow
        work={work}
        name="restore"
        icon="restore"
        label={t('restoring.restore')}
        waiting={question !== null}
        onPress={() => chooseAndRestore().catch(services.notices.fail)}
      />
      {question && (
        <QuestionSheet
          title={t('restoring.question')}
          text={question.text}
          answers={[
            { label: t('restoring.merge'), onPress: () => question.answer('merge') },
            {
              label: t('restoring.replace'),
              look: 'tonal',
              onPress: () => question.answer('replace'),
            },
          ]}
          onClosed={() => {
            setQuestion(null);
            // A sheet reports that it has closed just before it reports the answer.
            void Promise.resolve(null).then(question.answer);
          }}
        />
      )}
    </>
  );
}
