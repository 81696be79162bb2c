import { useSession } from '../../recoil/session';
import Shareable from './Shareable';

const Address = ({ source }) => <Shareable label="Address" value={`${useSession().serverUrl}/ingest/${source.id}`} testID="address" />;

export default Address;
