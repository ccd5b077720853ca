// A scrolling row of chips would clip the theme's wider shadow.
export const FLOATING_CHIP_STYLE = { boxShadow: '0 1px 3px rgba(10, 16, 12, 0.45)' };
