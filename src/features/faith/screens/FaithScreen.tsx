import type { Tradition } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@shared/components/Card';
import { Header } from '@shared/components/Header';
import { IconBadge } from '@shared/components/IconBadge';
import { IconButton } from '@shared/components/IconButton';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';

import { FaithHub } from '../components/FaithHub';
import { TraditionPicker } from '../components/TraditionPicker';
import { useTraditions } from '../hooks/useTraditions';

export function FaithScreen(): ReactNode {
  const { t } = useTranslation();
  const [traditions, save] = useTraditions();
  const [isChoosing, setIsChoosing] = useState(false);

  function finishChoosing(picked: Tradition[]): void {
    save(picked);
    setIsChoosing(false);
  }

  return (
    <Screen>
      <Header title={t('faith.title')}>
        <IconButton icon="tune" label={t('faith.choose')} onPress={() => setIsChoosing(true)} />
      </Header>

      <ScrollBody>
        {traditions && traditions.length > 0 && <FaithHub traditions={traditions} />}
        {traditions?.length === 0 && (
          <Card className="gap-3">
            <IconBadge icon="auto-awesome" color="violet" size={56} />
            <Text variant="title">{t('faith.welcome')}</Text>
            <TraditionPicker saved={traditions} onDone={save} />
          </Card>
        )}
      </ScrollBody>

      <Sheet isOpen={isChoosing} title={t('faith.choose')} onClose={() => setIsChoosing(false)}>
        <View className="px-4 pb-4">
          <TraditionPicker saved={traditions ?? []} onDone={finishChoosing} />
        </View>
      </Sheet>
    </Screen>
  );
}
