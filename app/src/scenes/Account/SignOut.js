import { useState } from 'react';
import { countOf } from '#rules/text';
import Button from '../../components/Button';
import { useQueued } from '../../recoil/outbox';
import { signOut } from '../../recoil/session';
import { useUploads } from '../../recoil/uploads';
import ConfirmSheet from '../../components/ConfirmSheet';

const SignOut = () => {
  const [asking, setAsking] = useState(false);
  const waiting = useQueued().length + useUploads().length;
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
      {asking && <ConfirmSheet {...(waiting > 0 ? warning : question)} onConfirm={() => signOut()} onClose={() => setAsking(false)} />}
    </>
  );
};

export default SignOut;
