import ScrollBody from '../../components/layout/ScrollBody';
import MenuGroup from '../../components/lists/MenuGroup';
import {SUBJECTS} from '../../constants/subjects';
import {useMe} from '../../hooks/useMe';
import {useText} from '../../translations/useText';
import Screen from '../frames/Screen';
import {TILES, TOOLS} from '../links';
import Tiles from './Tiles';

const PROFILE = {
  ...SUBJECTS.profile,
  title: 'profile.title',
  screen: 'Profile',
};

export default function MoreScreen({navigation}) {
  const {t} = useText();
  const me = useMe();
  const tools = TOOLS.filter(tool => tool.shownTo?.(me) ?? true);
  return (
    <Screen title={t('home.more')}>
      <ScrollBody>
        <Tiles tiles={[...TILES, PROFILE]} />
        {tools.length > 0 && (
          <MenuGroup
            rows={tools.map(({icon, title, screen}) => ({
              icon,
              label: t(title),
              onPress: () => navigation.navigate(screen),
            }))}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
