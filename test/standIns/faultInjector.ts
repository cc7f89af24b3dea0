/**
 * Fails the storage or file write at `writeIndex`, counted from this call, and leaves a partial
 * file where it wrote to one. With `isPowerCut`, no later write reaches the storage either.
 */
export function injectWriteFault(phone, { writeIndex, isPowerCut }) {
  let writeCount = 0;
  const fault = {
    /** The description of the write at `writeIndex`, once it has been attempted. */
    failedWrite: undefined,
    remove() {
      phone.beforeWrite = () => {};
    },
  };
  phone.beforeWrite = description => {
    if (writeCount++ === writeIndex) {
      fault.failedWrite = description;
      const error = new Error(`Injected fault at writeIndex=${writeIndex}: ${description}`);
      throw Object.assign(error, { leavesPartialFile: true });
    }
    if (isPowerCut && fault.failedWrite) {
      throw new Error(`Write after the power cut at writeIndex=${writeIndex}: ${description}`);
    }
  };
  return fault;
}
