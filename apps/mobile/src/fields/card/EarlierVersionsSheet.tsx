import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { putItemText } from '@/application/checklists';
import { eraseVersion, keepReplacedText, listEarlierVersions } from '@/application/earlierVersions';
import type { Journal } from '@/application/journal';
import { bringBackPhoto } from '@/application/photos';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { WrappingRow } from '@/components/Chip';
import { Message } from '@/components/Message';
import { Sheet } from '@/components/sheet/Sheet';
import { StoredPhoto } from '@/components/StoredPhoto';
import { Text } from '@/components/Text';
import { isRestorable, type EarlierVersion } from '@/domain/earlierVersions';
import { useServices } from '@/state/context';
import { useLoaded } from '@/state/useLoaded';
import { SPACE } from '@/theme';

import type { ControlProps } from '../types';

type Props = ControlProps & { onClosed: () => void };

export function EarlierVersionsSheet({ prompt, date, answer, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const { journal, autosave, notices, format, ports } = useServices();
  const slot = { prompt, date };
  const load = useCallback(
    async (opened: Journal) => {
      await autosave.flush();
      return listEarlierVersions(opened, { prompt, date });
    },
    [autosave, prompt, date]
  );
  const { data, failure, retry } = useLoaded(load);
  const versions = data?.filter(
    ({ content, reason }) => content !== answer.value || reason === 'tooLong'
  );

  async function restore({ kind, content }: EarlierVersion): Promise<void> {
    if (kind === 'photo') return bringBackPhoto(journal, slot, content);
    if (kind === 'item') {
      return journal.write((tx) =>
        putItemText(tx, { ...slot, itemId: journal.newId(), text: content })
      );
    }
    if (typeof answer.value === 'string') await keepReplacedText(journal, slot, answer.value);
    answer.choose(content);
  }

  return (
    <Sheet title={t('versions.title')} onClosed={onClosed}>
      {(close) => (
        <View style={styles.list}>
          <Text tone="muted">
            {t(versions?.length === 0 ? 'versions.none' : 'versions.explanation')}
          </Text>
          <Message text={failure} />
          {versions?.map((version) => (
            <Card key={version.content}>
              <Text variant="caption" tone="muted">
                {t(`versions.reasons.${version.reason}`, { when: format.instant(version.keptAt) })}
              </Text>
              {version.kind === 'photo' ? (
                <StoredPhoto photoId={version.content} label={prompt.label} />
              ) : (
                <Text selectable>{version.content}</Text>
              )}
              <WrappingRow>
                {isRestorable(version, prompt) && (
                  <Button
                    look="tonal"
                    label={t('versions.restore')}
                    onPress={() => close(() => restore(version).catch(notices.fail))}
                  />
                )}
                <Button
                  look="danger"
                  label={t('versions.erase')}
                  onPress={() =>
                    eraseVersion(journal, ports.photoFiles, version).then(retry, notices.fail)
                  }
                />
              </WrappingRow>
            </Card>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md } });
