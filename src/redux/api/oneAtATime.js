/** Makes a thunk of `work(dispatch, getState, options)`. Callers share the run that is under way in their store. */
export function oneAtATime(work) {
  return options =>
    (dispatch, getState, {runs}) => {
      if (!runs.has(work)) {
        runs.set(
          work,
          work(dispatch, getState, options).finally(() => runs.delete(work)),
        );
      }
      return runs.get(work);
    };
}
