import { createKeepAwake } from './keepAwake';

test.each([
  ['activate', true],
  ['deactivate', false],
] as const)('%s sets the keep-awake flag to %s', (method, expectedFlag) => {
  let isFlagSet: boolean | undefined;
  const keepAwake = createKeepAwake({
    activateKeepAwake: () => (isFlagSet = true),
    deactivateKeepAwake: () => (isFlagSet = false),
  });

  keepAwake[method]();

  expect(isFlagSet).toBe(expectedFlag);
});
