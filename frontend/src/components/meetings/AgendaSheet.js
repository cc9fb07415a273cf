import { OPEN_TICKET_STATUSES } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPageItems } from '../../api/lists';
import { useListTicketsInfiniteQuery } from '../../api/ticket.api';
import { formatTicketName } from '../../utils/ticketName';
import { describeTicketValue } from '../../utils/tickets/ticketOptions';
import Button from '../ui/Button';
import OptionSheet from '../ui/OptionSheet';
import QueryState from '../ui/QueryState';
import SheetRow from '../ui/SheetRow';
import AgendaSearchInput from './AgendaSearchInput';

/** Offers the project's open tickets. A search also finds closed ones. */
export default function AgendaSheet({ projectId, ...sheetProps }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useListTicketsInfiniteQuery(
    search ? { projectId, search } : { projectId, status: OPEN_TICKET_STATUSES },
  );

  const options = getPageItems(query.currentData).map(({ id, number, title, status }) => {
    const { label, color } = describeTicketValue(t, 'status', status);
    return {
      value: id,
      label: formatTicketName({ number, title }),
      labelLineCount: 2,
      description: label,
      descriptionColor: color,
    };
  });

  function renderListEnd() {
    if (query.hasNextPage) {
      return (
        <Button
          variant="link"
          label={t('common.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      );
    }
    if (options.length > 0) return null;
    return search ? (
      <SheetRow icon="search-outline" color="textMuted" label={t('meetings.agenda.noMatch')} />
    ) : (
      <SheetRow icon="ticket-outline" color="textMuted" label={t('meetings.agenda.noOpenTickets')} />
    );
  }

  return (
    <OptionSheet
      title={t('meetings.fields.agenda')}
      header={<AgendaSearchInput onSearch={setSearch} />}
      options={options}
      isMultiple
      {...sheetProps}
    >
      <QueryState query={query} isCompact RowComponent={SheetRow}>
        {renderListEnd}
      </QueryState>
    </OptionSheet>
  );
}
