import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import { useUnseenNotices } from '../../recoil/notices';
import describeNotice from './describeNotice';

const NoticeBanner = () => {
  const navigation = useNavigation();
  const [newest] = useUnseenNotices();
  if (!newest) return null;
  const { what, when } = describeNotice(newest);
  return (
    <Place>
      <Notice
        tone="warning"
        icon="lock-reset"
        title={what}
        message={when}
        action={{ label: 'Review', onPress: () => navigation.navigate('Account') }}
      />
    </Place>
  );
};

const Place = styled(Column)`
  padding-top: 12px;
`;

export default NoticeBanner;
