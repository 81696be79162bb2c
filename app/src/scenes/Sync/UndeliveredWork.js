import { countOf } from '#rules/text';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { hideLeaversWork, useLeaversWork } from '../../recoil/outbox';
import ShareButton from './ShareButton';

const MESSAGE = 'Your account was deactivated, so this cannot be sent. It stays on this device, and is shown only when you give your password.';

/** What a leaver still has on this device. It opens over Sign in when they give their password. */
const UndeliveredWork = () => {
  const work = useLeaversWork();
  if (!work) return null;
  const { pieces, files } = work;
  const footer = pieces.length > 0 && <ShareButton kind="primary" text={pieces.join('\n\n----\n\n')} />;
  return (
    <Sheet title="Your unsent work" onClose={hideLeaversWork} footer={footer}>
      <Notice tone="warning" message={MESSAGE} />
      {pieces.map((text, index) => (
        <Card key={index}>
          <Text selectable>{text}</Text>
        </Card>
      ))}
      {files > 0 && (
        <Text tone="muted">{`This device also holds ${countOf(files, 'photo or video', 'photos or videos')}. If a director reactivates you, signing in here sends everything.`}</Text>
      )}
    </Sheet>
  );
};

export default UndeliveredWork;
