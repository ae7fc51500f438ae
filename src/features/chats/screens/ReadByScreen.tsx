import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@features/friends';
import { Header } from '@shared/components/Header';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { Section } from '@shared/components/Section';
import type { ScreenProps } from '@shared/navigation/routes';

import { ChatScreenFrame } from '../components/ChatScreenFrame';
import { TickIcon } from '../components/message/TickIcon';
import { recipientsByTick } from '../store/marks';

export function ReadByScreen({ route }: ScreenProps<'ReadBy'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId, messageId } = route.params;

  return (
    <ChatScreenFrame chatId={conversationId}>
      {group => (
        <>
          <Header title={t('chats.readBy')} />
          <ScrollBody>
            {recipientsByTick(group, messageId).map(({ tick, members }) => (
              <Section key={tick} title={t(`chats.ticks.${tick}`)}>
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
