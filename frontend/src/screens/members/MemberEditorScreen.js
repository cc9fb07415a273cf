import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersQuery, useRemoveMemberMutation } from '../../api/member.api';
import MemberForm from '../../components/members/MemberForm';
import NotFoundState from '../../components/ui/NotFoundState';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function MemberEditorScreen({ navigation, route }) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const membersQuery = useListMembersQuery();
  const [removeMember, { isSuccess: isRemoved }] = useRemoveMemberMutation();
  const member = membersQuery.data?.find(({ user }) => user.id === userId);

  // As an effect, this runs after `isRemoved` has unmounted the form and its DiscardGuard.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  if (isRemoved) return null;
  if (member)
    return (
      <MemberForm
        member={member}
        onRemove={(successorId) => removeMember({ userId, successorId }).unwrap()}
      />
    );

  return (
    <Screen header={<ScreenHeader title={t('members.editor.title')} />}>
      <QueryState query={membersQuery}>
        {() => (
          <NotFoundState title={t('members.editor.notFound')} message={t('members.editor.notFoundMessage')} />
        )}
      </QueryState>
    </Screen>
  );
}
