import { useSession } from '../../recoil/session';
import Shareable from './Shareable';

/** Where a source's platform posts its events, with the `secret` in it if one is given. */
const Address = ({ source, secret }) => {
  const address = `${useSession().serverUrl}/ingest/${source.id}`;
  if (secret) return <Shareable label="Address with the secret" value={`${address}?secret=${secret}`} />;
  return <Shareable label="Address" value={address} testID="address" />;
};

export default Address;
