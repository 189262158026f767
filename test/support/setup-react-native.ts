jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// `renderRouter` turns fake timers on and leaves them on. Restoring them in `afterEach` would run
// before the tree unmounts, and clearing a fake timer with Node's own function hangs the process.
beforeEach(() => {
  jest.useRealTimers();
});
