/** The measurements of a 390 x 844 iPhone, in points. */
export const STATUS_BAR_HEIGHT = 50;
export const HOME_INDICATOR_HEIGHT = 22;
export const TAB_BAR_HEIGHT = 62;
