import { useState } from 'react';
import type { MatchState } from '../../../models/scoring';

/** Is visible from the deciding set's side change until the next rally or `dismiss`. */
export function useSideChangeNotice({
  currentSet: { sidesSwapped },
  rallyCount,
  winner,
}: MatchState) {
  const [notice, setNotice] = useState({ sidesSwapped, rallyCount, isVisible: false });
  if (
    sidesSwapped !== notice.sidesSwapped ||
    (notice.isVisible && rallyCount !== notice.rallyCount)
  ) {
    setNotice({
      sidesSwapped,
      rallyCount,
      isVisible: sidesSwapped && !notice.sidesSwapped && winner === null,
    });
  }
  return { isVisible: notice.isVisible, dismiss: () => setNotice({ ...notice, isVisible: false }) };
}
