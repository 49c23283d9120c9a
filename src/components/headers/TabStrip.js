import {ScrollView} from 'react-native';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {Box, Tappable, Text} from '../basics';
import {TAB_ROLE} from '../basics/tabRole';

const FILL_WIDTH = {flexGrow: 1};

export default function TabStrip({tabs, value, onChange}) {
  return (
    <Box bg="card">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILL_WIDTH}>
        {tabs.map(tab => {
          const chosen = tab.value === value;
          return (
            <Tappable
              key={tab.value}
              role={TAB_ROLE}
              aria-selected={chosen}
              onPress={() => onChange(tab.value)}
              flexGrow={1}
              minWidth={105}
              px="m"
              alignItems="center"
              justifyContent="center"
              borderBottomWidth={3}
              borderColor={chosen ? 'link' : 'hairline'}>
              <Text
                variant={chosen ? 'strong' : 'value'}
                color={chosen ? 'link' : 'text'}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {tab.label}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
    </Box>
  );
}
