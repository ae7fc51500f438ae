import type { Call, CallFilter } from '@tapri/contract';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@shared/components/EmptyState';
import { ErrorState } from '@shared/components/ErrorState';
import { List } from '@shared/components/List';
import { QueryView } from '@shared/components/QueryView';
import { Skeleton } from '@shared/components/Skeleton';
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
  const loadMore = (): void => void history.fetchNextPage({ cancelRefetch: false });

  const footer = history.isFetchNextPageError ? (
    <ErrorState error={history.error} onRetry={loadMore} />
  ) : (
    <Skeleton shape="rows" count={1} />
  );

  return (
    <QueryView query={history} skeleton="rows">
      {calls => (
        <List
          data={markDays(calls)}
          keyExtractor={({ call }) => call.id}
          renderItem={({ item: { call, startsDay } }) => (
            <>
              {startsDay && (
                <Text
                  role="heading"
                  variant="overline"
                  color="secondary"
                  className="px-4 pb-1 pt-3"
                >
                  {dates.day(call.started_at)}
                </Text>
              )}
              <CallRow call={call} />
            </>
          )}
          onEndReached={history.hasNextPage ? loadMore : null}
          ListFooterComponent={history.hasNextPage ? footer : null}
          ListEmptyComponent={
            <EmptyState
              icon="call"
              title={t(`calls.empty.${filter}.title`)}
              hint={t(`calls.empty.${filter}.hint`)}
              action={{ label: t('calls.start'), onPress: onNewCall }}
            />
          }
        />
      )}
    </QueryView>
  );
}

function markDays(calls: Call[]): { call: Call; startsDay: boolean }[] {
  return calls.map((call, index) => {
    const newer = calls[index - 1];

    return { call, startsDay: !newer || !isSameDay(newer.started_at, call.started_at) };
  });
}
