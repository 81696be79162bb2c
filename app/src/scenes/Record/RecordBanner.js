import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import { useServerChecks, useWitness } from '../../recoil/record';
import { useMember } from '../../recoil/session';
import { warningOf } from './wording';

const RecordBanner = () => {
  const navigation = useNavigation();
  const warning = warningOf(useWitness(), useServerChecks().data?.alarm, useMember()?.role === 'director');
  if (!warning) return null;
  return (
    <Gap>
      <Notice {...warning} icon="shield-alert-outline" action={{ label: 'See what happened', onPress: () => navigation.navigate('Record') }} />
    </Gap>
  );
};

const Gap = styled(Column)`
  padding-top: 12px;
`;

export default RecordBanner;
