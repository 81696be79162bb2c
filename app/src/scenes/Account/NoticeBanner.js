import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useUnseenNotices } from '../../recoil/notices';
import describeNotice from './describeNotice';

const NoticeBanner = () => {
  const navigation = useNavigation();
  const [newest] = useUnseenNotices();
  if (!newest) return null;
  const { what, when } = describeNotice(newest);
  return <Banner tone="warning" icon="lock-reset" title={what} detail={when} onPress={() => navigation.navigate('Account')} />;
};

export default NoticeBanner;
