import { useOwnShifts } from '../../recoil/shifts';

/** Keeps the member's shifts on the device, so that the open one is known offline even if its tab was never shown. */
const ShiftWatcher = () => {
  useOwnShifts();
  return null;
};

export default ShiftWatcher;
