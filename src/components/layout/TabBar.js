import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, Row, Tappable, Text} from '../basics';
import {TAB_ROLE} from '../basics/tabRole';
import {useIsTextLarge} from '../basics/useIsTextLarge';

export default function TabBar({tabs, value, onChange}) {
  const {bottom} = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  return (
    <Row
      role="tablist"
      alignItems="stretch"
      bg="card"
      style={{paddingBottom: bottom}}>
      {tabs.map(tab => {
        const chosen = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role={TAB_ROLE}
            aria-selected={chosen}
            onPress={() => onChange(tab.value)}
            flexGrow={1}
            flexShrink={1}
            flexBasis={isTextLarge ? 'auto' : 0}
            minHeight={60}
            py="s"
            alignItems="center">
            <Icon name={tab.icon} color={chosen ? 'link' : 'muted'} />
            <Text
              variant={chosen ? 'activeTab' : 'caption'}
              color={chosen ? 'link' : 'text'}
              textAlign="center"
              maxFontSizeMultiplier={1.2}>
              {tab.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
