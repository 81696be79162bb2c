import { capitalize } from '#rules/text';
import Tag from './Tag';

export const LEVEL_TONES = { low: 'info', medium: 'warning', moderate: 'warning', high: 'danger', critical: 'accent', extreme: 'accent' };

/** A severity or a risk level. */
const LevelTag = ({ level, label = capitalize(level) }) => <Tag label={label} tone={LEVEL_TONES[level]} />;

export default LevelTag;
