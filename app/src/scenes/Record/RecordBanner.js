import { useNavigation } from '@react-navigation/native';
import Banner from '../../components/Banner';
import { useServerChecks, useWitness } from '../../recoil/record';
import { useMember } from '../../recoil/session';
import { warningOf } from './wording';

const RecordBanner = () => {
  const navigation = useNavigation();
  const warning = warningOf(useWitness(), useServerChecks().data?.alarm, useMember()?.role === 'director');
  if (!warning) return null;
  return <Banner {...warning} icon="shield-alert-outline" detail="See what happened" onPress={() => navigation.navigate('Record')} />;
};

export default RecordBanner;
