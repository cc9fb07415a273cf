export function formatTicketName({ number, title }) {
  return `#${number} ${title}`;
}
