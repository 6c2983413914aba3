import type * as KeepAwakeLibrary from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../deviceServices';

export const createKeepAwake = (
  library: Pick<
    typeof KeepAwakeLibrary,
    'activateKeepAwake' | 'deactivateKeepAwake'
  >,
): KeepAwake => ({
  activate: () => library.activateKeepAwake(),
  deactivate: () => library.deactivateKeepAwake(),
});
