import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import Address from './Address';
import Shareable from './Shareable';

/** Hands over a source's secret. The reply to a resent request has none. */
const SecretSheet = ({ source, onClose }) => (
  <Sheet title={`Connect ${source.name}`} holdsInput onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
    {source.secret ? (
      <>
        <Notice tone="warning" message="Copy the secret now. It is not shown again." />
        <Address source={source} />
        <Shareable label="Secret" value={source.secret} testID="secret" />
        <Text tone="muted">Give the platform the address, and the secret as its token or password. If it takes only an address, use this one.</Text>
        <Address source={source} secret={source.secret} />
      </>
    ) : (
      <Notice tone="warning" message="The secret was lost on its way here. Choose Replace the secret to get another." />
    )}
  </Sheet>
);

export default SecretSheet;
