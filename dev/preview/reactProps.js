/** The props of `element` and of each component above it, innermost first. react-native-web puts no phone-only prop in the DOM. */
export function* listAncestorProps(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber$'),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps) {
      yield fiber.memoizedProps;
    }
  }
}

/** The props of the provider or navigator above the screens that satisfy `predicate`. */
export const findRootProps = predicate =>
  listAncestorProps(document.querySelector('#phone [role="button"]')).find(
    predicate,
  );
