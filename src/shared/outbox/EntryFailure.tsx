import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useErrorText } from '../i18n/useErrorText';
import { useSession } from '../session/useSession';
import type { Entry } from './entry';

interface Props {
  entry: Entry;
  /** All that failed with it and show as one, such as an album. */
  together?: Entry[];
}

/** Why something of the member's was refused, with Delete and Retry. */
export function EntryFailure({ entry, together = [entry] }: Props): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const errorText = useErrorText();

  return (
    <View className="items-end gap-2 px-4 pb-2">
      <Text role="alert" variant="caption" color="danger">
        {errorText(entry.failure)}
      </Text>
      <View className="flex-row gap-2">
        <Button
          size="small"
          variant="secondary"
          label={t('common.delete')}
          onPress={() => together.forEach(({ id }) => outbox.discard(id))}
        />
        <Button
          size="small"
          label={t('common.retry')}
          onPress={() => together.forEach(({ id }) => outbox.retry(id))}
        />
      </View>
    </View>
  );
}
