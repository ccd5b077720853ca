import { getRefusal } from 'offline/downloadLimits';

it('refuses a 20 MB forest with 69 MB free', () => {
  expect(getRefusal({ sizeBytes: 20_000_000, freeBytes: 69_000_000 })).toEqual({
    reason: 'storage',
    requiredBytes: 70_000_000,
    freeBytes: 69_000_000
  });
});

it('accepts a 20 MB forest with 70 MB free', () => {
  expect(getRefusal({ sizeBytes: 20_000_000, freeBytes: 70_000_000 })).toBeNull();
});

it('requires no space for bytes that are already stored', () => {
  expect(getRefusal({ sizeBytes: 20_000_000, missingBytes: 5_000_000, freeBytes: 55_000_000 })).toBeNull();
});

it('accepts a forest of exactly 150 MB', () => {
  expect(getRefusal({ sizeBytes: 150_000_000, freeBytes: 1_000_000_000 })).toBeNull();
});

it('refuses a forest over 150 MB', () => {
  expect(getRefusal({ sizeBytes: 150_000_001, freeBytes: 1_000_000_000 })).toMatchObject({ reason: 'sizeLimit' });
});
