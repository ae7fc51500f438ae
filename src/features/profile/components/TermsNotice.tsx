import { isAdult, type NewProfile } from '@tapri/contract';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { Text } from '@shared/components/Text';
import { useOpenPage } from '@shared/hooks/useOpenPage';

const PAGES = ['terms', 'privacy'] as const;

export function TermsNotice({ control }: { control: Control<NewProfile> }): ReactNode {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const birthDate = useWatch({ control, name: 'birth_date' });
  const isMinor = Boolean(birthDate) && !isAdult(birthDate, new Date());

  return (
    <View className="-mb-2">
      <Text variant="caption" color="secondary" className="text-center">
        {t(isMinor ? 'profile.consent.underAge' : 'profile.consent.text')}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        {PAGES.map(page => (
          <Button
            key={page}
            role="link"
            variant="quiet"
            size="small"
            label={t(`profile.consent.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}
