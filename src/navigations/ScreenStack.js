import {createNativeStackNavigator} from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

// Screens draw their own headers.
const OPTIONS = {headerShown: false};

/** A stack of `screens`, by route name, that starts at the first. */
export default function ScreenStack({screens}) {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
