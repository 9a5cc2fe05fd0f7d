/** Outlines for a 24 by 24 box. */
export const ICON_PATHS = {
  check: 'M4.5 12.5l5 5 10-11',
  close: 'M6 6l12 12M18 6L6 18',
  play: 'M7.5 4.5v15l12-7.5z',
  pause: 'M8.5 5v14M15.5 5v14',
  stop: 'M6 6h12v12H6z',
  alert: 'M12 3.5l9.5 16.5h-19zM12 10v4M12 17v.1',
  resize: 'M3 12h18M7 8l-4 4 4 4M17 8l4 4-4 4',
  backspace: 'M8.5 5H21v14H8.5L2.5 12zM11.5 9.5l5 5M16.5 9.5l-5 5',
};
