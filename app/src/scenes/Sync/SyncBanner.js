import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Banner from '../../components/Banner';
import { useReachable } from '../../recoil/outbox';
import { useSyncStatus } from './status';

// Most writes are gone within a moment, and the screen should not jump for those.
const GRACE = 1500;

const OFFLINE = { tone: 'muted', icon: 'cloud-off-outline', title: 'Working offline', detail: 'Lists may be behind. You can still file reports.' };

const useHasLasted = (holds) => {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!holds) return setLasted(false);
    const timer = setTimeout(() => setLasted(true), GRACE);
    return () => clearTimeout(timer);
  }, [holds]);
  return lasted;
};

const SyncBanner = () => {
  const navigation = useNavigation();
  const reachable = useReachable();
  const status = useSyncStatus() ?? (reachable ? null : OFFLINE);
  const hasLasted = useHasLasted(Boolean(status));
  if (!status || (status.isSending && !hasLasted)) return null;
  const { tone, icon, title, detail } = status;
  return <Banner {...{ tone, icon, title, detail }} onPress={() => navigation.navigate('Sync')} />;
};

export default SyncBanner;
