import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import Column from '../../components/Column';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { TOUCH_SIZE } from '../../utils/theme';
import { useSyncStatus } from './status';

// Most writes are gone within a moment, and the screen should not jump for those.
const GRACE = 1500;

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
  const status = useSyncStatus();
  const hasLasted = useHasLasted(Boolean(status));
  if (!status || (status.isSending && !hasLasted)) return null;
  const { tone, icon, title } = status;
  return (
    <Strip $tone={tone} onPress={() => navigation.navigate('Sync')} aria-live="polite">
      <Column>
        <Stack row gap={10}>
          <Icon name={icon} tone={tone} />
          <Stack grow>
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          </Stack>
          <Icon name="chevron-right" tone={tone} />
        </Stack>
      </Column>
    </Strip>
  );
};

const Strip = styled(Touchable)`
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  padding: 8px 0;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Soft`]};
`;

export default SyncBanner;
