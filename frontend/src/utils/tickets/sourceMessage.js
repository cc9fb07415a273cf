import { normalizeText, TEXT_RULES } from '@kwitek/common';

/** Returns the first line of `text`, cut after a word if it exceeds the limit of a title. */
function buildTitle(text) {
  const firstLine = normalizeText(text.split('\n')[0], TEXT_RULES.title);
  const characters = [...firstLine];
  const { maxLength } = TEXT_RULES.title;
  if (characters.length <= maxLength) return firstLine;

  const leadingText = characters.slice(0, maxLength - 1).join('');
  return `${leadingText.replace(/ \S{0,20}$/u, '')}…`;
}

/** Returns the values that a new ticket takes from a chat `message` of `project`. */
export function getMessageTicketValues(message, project) {
  const text = message.text ?? '';
  const title = buildTitle(text);
  return {
    title,
    description: title === text ? '' : text,
    requesterId: project?.clientIds.includes(message.authorId) ? message.authorId : null,
  };
}
