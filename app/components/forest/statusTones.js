export const STATUS_TONES = { open: 'primary', closesSoon: 'warning', closed: 'error', notListed: 'neutral' };
