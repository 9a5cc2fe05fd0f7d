/** Formats seconds as m:ss. */
export const formatClock = totalSec =>
  `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
