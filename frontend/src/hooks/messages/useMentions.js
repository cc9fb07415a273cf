import { getCommentReaderRoles, isStaff } from '@kwitek/common';
import { pick, union } from 'es-toolkit';
import { useState } from 'react';
import { useListMembersQuery } from '../../api/member.api';
import { findMentionQuery, listMentionedUsers, matchesMentionQuery } from '../../utils/messages/mentions';
import { useMembership } from '../useMembership';

/**
 * Offers the readers of a composer's `content` as `suggestions` after an `@`. Without `projectId` it offers none.
 * `addMentions(content)` returns the content to send. It reads the mentions from the text, so a deleted name
 * notifies nobody.
 */
export function useMentions({ projectId, content, updateContent }) {
  const { userId } = useMembership();
  // Loaded before any `@` is typed, so that the list is cached for use offline.
  const { data: panelMembers = [] } = useListMembersQuery(undefined, { skip: !projectId });
  const [cursor, setCursor] = useState({});

  const members = panelMembers.filter((member) => isStaff(member) || member.projectIds.includes(projectId));
  const readerRoles = getCommentReaderRoles(content);
  const readers = members.filter(({ role, user }) => readerRoles.includes(role) && user.id !== userId);
  const cursorIndex = cursor.index ?? content.text.length;
  const typedMention = findMentionQuery(content.text, cursorIndex);
  const suggestions = typedMention
    ? readers.filter(({ user }) => matchesMentionQuery(user.name, typedMention.query))
    : [];

  function insertMention(user) {
    const leadingText = `${content.text.slice(0, typedMention.start)}@${user.name} `;
    updateContent({
      text: leadingText + content.text.slice(cursorIndex).replace(/^ /, ''),
      pickedUserIds: union(content.pickedUserIds ?? [], [user.id]),
    });
    setCursor({ index: leadingText.length, isControlled: true });
  }

  function addMentions({ pickedUserIds, ...sentContent }) {
    // Matched against all `members`, so that a client's name in a note is not taken for a colleague's first name.
    const mentionedUsers = listMentionedUsers(
      sentContent.text,
      members.map(({ user }) => user),
      pickedUserIds,
    )
      .filter((mentionedUser) => readers.some(({ user }) => user === mentionedUser))
      .map((user) => pick(user, ['id', 'name']));
    if (mentionedUsers.length === 0) return sentContent;
    return { ...sentContent, mentionedUsers, mentionedUserIds: mentionedUsers.map(({ id }) => id) };
  }

  const inputProps = {
    // Controlled only until the next input event, because a controlled selection lags behind fast typing.
    selection:
      cursor.isControlled && cursorIndex <= content.text.length
        ? { start: cursorIndex, end: cursorIndex }
        : undefined,
    onSelectionChange: ({ nativeEvent }) => setCursor({ index: nativeEvent.selection.end }),
    onChangeText(text) {
      setCursor(({ index }) => ({ index }));
      updateContent({ text });
    },
  };

  return { suggestions, inputProps, insertMention, addMentions };
}
