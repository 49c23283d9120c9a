import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {matchesIn, sourceOf} from './support/sources';

const source = sourceOf('src');

test('every screen that the app opens is registered', () => {
  const registered = ['Tabs', ...matchesIn(source, /(\w+):\s+\w+Screen\b/g)];
  const opened = matchesIn(
    source,
    /(?:navigation\.(?:navigate|push|replace|popTo)\(\s*|\bopen\(|[sS]creen: )'([A-Z]\w+)'/g,
  );
  expect(opened).toContain('ApplyLeave');
  expect(opened.filter(name => !registered.includes(name))).toEqual([]);
});

test('every icon that the app names is in the icon font', () => {
  const icons = matchesIn(
    source,
    /(?:\bicon(?:=|: )|<Icon\s+name=)['"]([\w-]+)['"]/g,
  );
  expect(icons).toContain('bell-outline');
  expect(icons.filter(icon => !(icon in glyphs))).toEqual([]);
});
