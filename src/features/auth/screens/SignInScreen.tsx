import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@shared/components/Button';
import { ChipRow } from '@shared/components/Chip';
import { Footer } from '@shared/components/Footer';
import { Screen } from '@shared/components/Screen';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Text } from '@shared/components/Text';

import { BrandGlow, BrandPitch } from '../components/Brand';
import { IdentifierField, SIGN_IN_METHODS, type SignInMethod } from '../components/IdentifierField';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useSignInForm();
  const [method, setMethod] = useState<SignInMethod>('phone');

  function choose(chosen: SignInMethod): void {
    if (chosen !== method) form.reset();
    setMethod(chosen);
  }

  return (
    <Screen backdrop={<BrandGlow />}>
      <ScrollBody>
        <View className="grow justify-center">
          <BrandPitch />
          <View className="absolute right-0 top-2 flex-row gap-2">
            <LanguageSwitch />
          </View>
        </View>
      </ScrollBody>

      <Footer>
        <ChipRow
          options={SIGN_IN_METHODS}
          selected={method}
          labelOf={option => t(`auth.${option}.choice`)}
          onSelect={choose}
        />
        <IdentifierField key={method} control={form.control} method={method} onSubmit={submit} />
        <Button
          size="large"
          label={t('auth.sendCode')}
          isBusy={form.formState.isSubmitting}
          onPress={submit}
        />
        <Text variant="caption" color="secondary" className="text-center">
          {t(`auth.${method}.smallPrint`)}
        </Text>
      </Footer>
    </Screen>
  );
}
