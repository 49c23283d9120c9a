import {findRootProps} from './reactProps.js';

const listRouteNames = state => [
  ...state.routeNames.filter(
    name => !state.routes.some(route => route.name === name && route.state),
  ),
  ...state.routes.flatMap(route =>
    route.state ? listRouteNames(route.state) : [],
  ),
];

/** The route name of the focused screen, and of every screen in the mounted navigators. */
export function getRouteNames() {
  const {value: container} = findRootProps(props => props.value?.getRootState);
  return {
    focused: container.getCurrentRoute().name,
    registered: listRouteNames(container.getRootState()),
  };
}
