import { useEntryReportLinks, useOwnShifts } from '../../recoil/shifts';

/** Keeps the member's shifts on the device, so that the open one is known offline, and links entries to the reports started from them. */
const ShiftWatcher = () => {
  useOwnShifts();
  useEntryReportLinks();
  return null;
};

export default ShiftWatcher;
