import { db } from '../config/database.js';
import { selectPerson } from './query.js';

function selectAssignee(valueColumn, alias) {
  return selectPerson(db.raw("(case when field = 'assigneeId' then ?? end)::uuid", [valueColumn]), alias);
}

export function listFieldChanges(connection, ticketId) {
  return connection('fieldChanges')
    .where({ ticketId })
    .select('id', 'ticketId', 'field', 'fromValue as from', 'toValue as to', 'byId', 'createdAt as at')
    .select(selectAssignee('fromValue', 'fromUser'), selectAssignee('toValue', 'toUser'))
    .select(selectPerson('fieldChanges.byId', 'by'))
    .orderBy('createdAt', 'desc');
}

export async function insertFieldChanges(transaction, fieldChanges) {
  if (fieldChanges.length > 0) await transaction('fieldChanges').insert(fieldChanges);
}
