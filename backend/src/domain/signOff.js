// A done ticket's `signOffs` holds each client's latest verdict as `{commentId, authorId, signOff}`, and its
// `signOff` sums them up. Each function returns the ticket's fields that change.

/** One client's `disputed` outweighs every `accepted`. */
function summarizeSignOffs(signOffs) {
  if (signOffs.length === 0) return { signOffs, signOff: null };
  const isDisputed = signOffs.some(({ signOff }) => signOff === 'disputed');
  return { signOffs, signOff: isDisputed ? 'disputed' : 'accepted' };
}

export function addSignOff(ticket, { id: commentId, authorId, signOff }) {
  if (!signOff || ticket.status !== 'done') return {};
  const otherSignOffs = ticket.signOffs.filter((entry) => entry.authorId !== authorId);
  return summarizeSignOffs([...otherSignOffs, { commentId, authorId, signOff }]);
}

export function removeSignOff(ticket, comment) {
  return summarizeSignOffs(ticket.signOffs.filter(({ commentId }) => commentId !== comment.id));
}

export function clearSignOffs() {
  return summarizeSignOffs([]);
}
