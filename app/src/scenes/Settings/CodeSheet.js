import { useState } from 'react';
import styled from 'styled-components/native';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useSession } from '../../recoil/session';
import { deviceZone } from '../../services/session/clock';
import { shareText } from '../../services/device/files';

/** Hands over the code of a new invite or reset. `action` is what its holder chooses on Sign in. */
const CodeSheet = ({ title, grant, holder, action, onClose }) => {
  const { organization, serverUrl } = useSession();
  const [failed, setFailed] = useState(false);
  const until = formatDateTime(grant.expiresAt, deviceZone());
  const message = `Open SIMS for ${organization.name} at ${serverUrl}, choose "${action}" and enter ${grant.code}. It works once, until ${until}.`;
  const footer = (
    <Stack row>
      <Button grow kind="secondary" icon="share-variant-outline" label="Share" onPress={() => shareText(message).catch(() => setFailed(true))} />
      <Button grow label="Done" onPress={onClose} />
    </Stack>
  );
  return (
    <Sheet title={title} holdsInput onClose={onClose} footer={footer}>
      <Text>{`Give this code to ${holder}, who enters it under "${action}" on Sign in.`}</Text>
      <Card>
        <Code selectable center bold tone="primary" maxFontSizeMultiplier={1.2} testID="code">
          {grant.code}
        </Code>
      </Card>
      <Text tone="muted">{`It works once, until ${until}, and is not shown again.`}</Text>
      {failed && <Notice tone="warning" message="It could not be shared from here. Select the code and copy it." />}
    </Sheet>
  );
};

const Code = styled(Text)`
  font-size: 26px;
  line-height: 44px;
  letter-spacing: 1px;
`;

export default CodeSheet;
