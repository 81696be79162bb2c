import { memo } from 'react';
import Anchor from './Anchor';
import KIND_INPUTS from './kinds';

/** One question of a form. `path` names its answer, such as `injured.0.name`. */
const Question = ({ path, onAnswer, ...input }) => {
  const { Input } = KIND_INPUTS[input.field.kind];
  return (
    <Anchor path={`answers.${path}`}>
      <Input path={`answers.${path}`} onChange={(value) => onAnswer(path, value)} {...input} />
    </Anchor>
  );
};

export default memo(Question);
