import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

// The library sets one flag, and two screens overlap during a transition.
const activeLocks = new Set();

export const keepAwake = {
  activate() {
    const lock = Symbol('keepAwake');

    activeLocks.add(lock);
    activateKeepAwake();

    return () => {
      activeLocks.delete(lock);

      if (activeLocks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
