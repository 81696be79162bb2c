import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';

export const STRUCK = { textDecorationLine: 'line-through' };

/** Who last corrected a shift or an entry, who voided it, and why. */
const Amendments = ({ row: { correctedBy, correctionReason, voidedBy, voidReason } }) => {
  const nameOf = useMemberName();
  return (
    <>
      {Boolean(correctedBy) && <Text variant="caption" tone="muted">{`Corrected by ${nameOf(correctedBy)}: ${correctionReason}`}</Text>}
      {Boolean(voidedBy) && <Text variant="caption" bold>{`Voided by ${nameOf(voidedBy)}: ${voidReason}`}</Text>}
    </>
  );
};

export default Amendments;
