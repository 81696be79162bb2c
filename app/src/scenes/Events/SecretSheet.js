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
        <Text tone="muted">
          Have the platform post its events to the address, with the secret as a bearer token or password. If it takes only an address, add ?secret=
          and the secret to its end.
        </Text>
      </>
    ) : (
      <Notice tone="warning" message="The secret was lost on its way here. Choose Replace the secret to get another." />
    )}
  </Sheet>
);

export default SecretSheet;
