import { REPORT_REASONS, type NewReport, type ReportTarget } from '@tapri/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNameOf } from '@features/friends';
import { Button } from '@shared/components/Button';
import { ChoiceRow } from '@shared/components/ChoiceRow';
import { Footer } from '@shared/components/Footer';
import { Note } from '@shared/components/Note';
import { RowGroup } from '@shared/components/RowGroup';
import { ScrollBody } from '@shared/components/ScrollBody';
import { SwitchRow } from '@shared/components/SwitchRow';
import { Text } from '@shared/components/Text';

import { useReasonText } from '../hooks/useReasonText';
import { Helpline } from './Helpline';

interface Props {
  target: ReportTarget;
  authorId?: string;
  onSend: (report: NewReport) => void;
}

export function ReportForm({ target, authorId, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const reasonText = useReasonText();
  const name = useNameOf(authorId) ?? t('moderation.thisPerson');
  const [reason, setReason] = useState('');
  const [include_context, setIncludesContext] = useState(false);
  const [block, setBlocks] = useState(false);

  const type = target.target_type;
  const blocked = type === 'group' ? 'group' : 'member';
  // The other reasons make way for the switches, which a small phone would leave out of view.
  const shownReasons = reason === '' ? Object.values(REPORT_REASONS) : [reason];

  return (
    <>
      <ScrollBody>
        <Text variant="strong">{t(`moderation.question.${type}`)}</Text>
        <RowGroup>
          {shownReasons.map(offered => (
            <ChoiceRow
              role="radio"
              key={offered}
              title={reasonText(offered)}
              isChosen={offered === reason}
              onPress={() => setReason(offered)}
              actions={
                offered === reason ? (
                  <Button
                    variant="secondary"
                    size="small"
                    label={t('moderation.change')}
                    onPress={() => setReason('')}
                  />
                ) : undefined
              }
            />
          ))}
        </RowGroup>
        <Helpline reason={reason} />
        <RowGroup>
          <SwitchRow
            title={t(`moderation.block.${blocked}.title`, { name })}
            hint={t(`moderation.block.${blocked}.hint`)}
            isOn={block}
            onChange={setBlocks}
          />
          {type !== 'post' && type !== 'comment' && (
            <SwitchRow
              title={t(
                type === 'message' ? 'moderation.context.before' : 'moderation.context.latest',
              )}
              hint={t('moderation.context.hint')}
              isOn={include_context}
              onChange={setIncludesContext}
            />
          )}
        </RowGroup>
        <Note>{t('moderation.privacy')}</Note>
      </ScrollBody>
      <Footer>
        <Button
          size="large"
          label={t('moderation.send')}
          disabled={reason === ''}
          onPress={() => onSend({ ...target, reason, include_context, block })}
        />
      </Footer>
    </>
  );
}
