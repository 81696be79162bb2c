import { findingsAt } from '#rules/editing/review';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';

export const Finding = ({ tone, message }) => (
  <Stack row gap={4} align="flex-start">
    <Icon name={tone === 'danger' ? 'alert-circle-outline' : 'alert-outline'} tone={tone} size={17} />
    <Text variant="caption" tone={tone} bold>
      {message}
    </Text>
  </Stack>
);

/** The problems and warnings about the parts of a builder at some paths. */
const Findings = ({ builder, at }) => {
  const list = (findings, tone) =>
    [...new Set([at].flat().flatMap((path) => Object.values(findingsAt(findings, path))))].map((message) => (
      <Finding key={message} tone={tone} message={message} />
    ));
  return [...list(builder.problems, 'danger'), ...list(builder.warnings, 'warning')];
};

export default Findings;
