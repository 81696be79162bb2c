import { useWitnessing } from '../../recoil/record';

const Witness = () => {
  useWitnessing();
  return null;
};

export default Witness;
