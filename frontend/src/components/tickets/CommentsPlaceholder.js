import { useTranslation } from 'react-i18next';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import QueryState from '../ui/QueryState';

/** The loading, error or empty state of a ticket's comments. It has no height once they are listed. */
export default function CommentsPlaceholder({ query, isEmpty }) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <QueryState query={query} isCompact>
        {() =>
          isEmpty && (
            <ListRow icon="chatbubble-outline" color="textMuted" label={t('messages.comment.empty')} />
          )
        }
      </QueryState>
    </ListGroup>
  );
}
