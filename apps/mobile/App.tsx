import type { ReactElement } from 'react';

import { startTranslations } from '@/i18n';
import { Root } from '@/navigation/Root';
import { devicePorts } from '@/platform/ports';
import { launch } from '@/state/launch';

const launched = launch(devicePorts);
startTranslations();

export function App(): ReactElement {
  return <Root launch={launched} />;
}
