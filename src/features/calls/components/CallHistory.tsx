import type { Call, CallFilter } from '@tapri/contract';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { PagedListView } from '@shared/components/PagedListView';
import { Text } from '@shared/components/Text';
import { useDates } from '@shared/i18n/useDates';

import { useCallHistory } from '../hooks/useCallHistory';
import { CallRow } from './CallRow';

interface Props {
  filter: CallFilter;
  onNewCall: () => void;
}

export function CallHistory({ filter, onNewCall }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const history = useCallHistory(filter);

  function startsDay(call: Call, index: number): boolean {
    const newer = history.data?.[index - 1];

    return !newer || !isSameDay(newer.started_at, call.started_at);
  }

  return (
    <PagedListView
      list={history}
      renderItem={({ item: call, index }) => (
        <>
          {startsDay(call, index) && (
            <Text role="heading" variant="overline" color="secondary" className="px-4 pb-1 pt-3">
              {dates.day(call.started_at)}
            </Text>
          )}
          <CallRow call={call} />
        </>
      )}
      empty={
        <EmptyState
          icon="call"
          title={t(`calls.empty.${filter}.title`)}
          hint={t(`calls.empty.${filter}.hint`)}
          action={{ label: t('calls.start'), onPress: onNewCall }}
        />
      }
    />
  );
}
