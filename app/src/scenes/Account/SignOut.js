import { useState } from 'react';
import { countOf } from '#rules/text';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import Notice from '../../components/Notice';
import { useUnsyncedDrafts } from '../../recoil/drafts';
import { useQueued } from '../../recoil/outbox';
import { signOut } from '../../recoil/session';
import { useUploads } from '../../recoil/uploads';

const SignOut = () => {
  const [asking, setAsking] = useState(false);
  const writes = useQueued();
  const waiting = writes.length + useUploads().length + useUnsyncedDrafts().length;
  const warning = {
    danger: true,
    title: `${countOf(waiting, 'item')} not sent yet`,
    message: 'Nobody else can see this work yet. It stays on this device, and is sent when you next sign in here.',
    submitLabel: 'Sign out anyway',
  };
  const question = { title: 'Sign out?', message: 'You will need a connection to sign in again.', submitLabel: 'Sign out now' };
  return (
    <>
      <Button kind="secondary" icon="logout" label="Sign out" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet {...(waiting > 0 ? warning : question)} onConfirm={() => signOut()} onClose={() => setAsking(false)}>
          {writes.some(({ urgent }) => urgent) && (
            <Notice
              tone="danger"
              icon="bell-off-outline"
              title="Directors have not been alerted yet"
              message="A critical report is still on this device, and alerts nobody while you are signed out. Call or radio them now."
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
};

export default SignOut;
