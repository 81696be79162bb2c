import { capitalize } from '#rules/text';
import { LEVEL_TONES } from './LevelTag';
import Tag from './Tag';

/** A case's risk level, worded so that it is not taken for its severity. */
const RiskTag = ({ level }) => <Tag icon="shield-alert-outline" label={`${capitalize(level)} risk`} tone={LEVEL_TONES[level]} />;

export default RiskTag;
