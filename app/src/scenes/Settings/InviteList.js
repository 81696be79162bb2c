import { useState } from 'react';
import { capitalize } from '#rules/text';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LinkRow from '../../components/LinkRow';
import List from '../../components/List';
import { revokeInvite, usePendingInvites } from '../../recoil/members';
import { useMemberName } from '../../recoil/organization';
import { deviceZone } from '../../services/session/clock';
import ConfirmSheet from '../../components/ConfirmSheet';

const InviteList = ({ onInvite }) => {
  const invites = usePendingInvites();
  const nameOf = useMemberName();
  const [revoking, setRevoking] = useState(null);

  const renderInvite = (invite) => (
    <LinkRow
      label={invite.email}
      detail={`${capitalize(invite.role)}, invited by ${nameOf(invite.issuedBy)}\nUntil ${formatDateTime(invite.expiresAt, deviceZone())}`}>
      <Button kind="danger" label="Revoke" aria-label={`Revoke the invite of ${invite.email}`} onPress={() => setRevoking(invite)} />
    </LinkRow>
  );
  const empty = (
    <EmptyState
      icon="ticket-confirmation-outline"
      title="No pending invites"
      message="An invite stays here until it is accepted, revoked or expired."
      action={{ label: 'Invite someone', onPress: onInvite }}
    />
  );

  return (
    <>
      <List source={invites} renderItem={renderInvite} empty={empty} />
      {revoking && (
        <ConfirmSheet
          danger
          title="Revoke this invite?"
          message={`The code for ${revoking.email} will stop working.`}
          submitLabel="Revoke invite"
          onConfirm={() => revokeInvite(revoking.id)}
          onClose={() => setRevoking(null)}
        />
      )}
    </>
  );
};

export default InviteList;
