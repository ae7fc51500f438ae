import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { ChatScreenFrame, recipientsByTick, TickIcon } from '@features/messages';
import { Header } from '@shared/components/Header';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import type { ScreenProps } from '@shared/navigation/routes';

export function ReadByScreen({ route }: ScreenProps<'ReadBy'>): ReactNode {
  const { t } = useTranslation();
  const { message } = route.params;

  return (
    <ChatScreenFrame chatId={message.conversation_id}>
      {group => (
        <>
          <Header title={t('messages.readBy')} />
          <ScrollBody>
            {recipientsByTick(group, message).map(({ tick, members }) => (
              <Section key={tick} title={t(`messages.ticks.${tick}`)}>
                <RowGroup>
                  {members.map(({ profile }) => (
                    <PersonRow
                      key={profile.id}
                      profile={profile}
                      trailing={<TickIcon tick={tick} />}
                    />
                  ))}
                </RowGroup>
              </Section>
            ))}
          </ScrollBody>
        </>
      )}
    </ChatScreenFrame>
  );
}
