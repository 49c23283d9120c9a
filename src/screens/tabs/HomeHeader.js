import {useNavigation} from '@react-navigation/native';
import Logo from '../../assets/Logo';
import {Box, Row, Tappable, Text} from '../../components/basics';
import Avatar from '../../components/cards/Avatar';
import {MAX_PINNED_FONT_SCALE} from '../../constants/theme';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Bell from '../frames/Bell';

export default function HomeHeader() {
  const navigation = useNavigation();
  const {t} = useText();
  const {fullName} = useMe();
  return (
    <Row pl="l" pr="m" py="s">
      <Logo size={40} />
      <Box flex={1} px="m">
        <Text variant="subtitle" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t('home.greeting')}
        </Text>
        <Text
          role="heading"
          variant="cardTitle"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {fullName}
        </Text>
      </Box>
      <Bell />
      <Tappable
        aria-label={t('profile.title')}
        alignItems="center"
        justifyContent="center"
        onPress={() => navigation.navigate('Profile')}>
        <Avatar name={fullName} />
      </Tappable>
    </Row>
  );
}
