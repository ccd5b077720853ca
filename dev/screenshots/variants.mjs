import { DEVICES } from '../browser/openApp.mjs';

export const VARIANTS = {
  light: { device: DEVICES.large, colorScheme: 'light', shouldScanAccessibility: true },
  dark: { device: DEVICES.large, colorScheme: 'dark', shouldScanAccessibility: true },
  'small-light': { device: DEVICES.small, colorScheme: 'light' },
  'small-dark': { device: DEVICES.small, colorScheme: 'dark' },
  'large-text': { device: DEVICES.large, colorScheme: 'light', hasLargeText: true }
};
